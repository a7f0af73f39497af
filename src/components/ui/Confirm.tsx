import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/src/hooks/useAction';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive = true,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="muted">{message}</AppText>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        action={confirm}
      />
      <Button label={t('common.goBack')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

type ConfirmButtonProps = Omit<ButtonProps, 'onPress'> &
  Omit<ConfirmSheetProps, 'confirmLabel' | 'onClose'>;

/** A button that asks before it acts. */
export function ConfirmButton({
  title,
  message,
  onConfirm,
  isDestructive,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="danger" {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={buttonProps.label}
          isDestructive={isDestructive}
          onConfirm={onConfirm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
