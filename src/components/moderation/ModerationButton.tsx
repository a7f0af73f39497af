import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { ModerationSheet, type ModerationSheetProps } from './ModerationSheet';

/** Offers to report `content` or to block its author. */
export function ModerationButton(props: Omit<ModerationSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="flag"
        tone="muted"
        label={t('chat.moderation.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ModerationSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
