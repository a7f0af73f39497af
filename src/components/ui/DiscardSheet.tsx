import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './Confirm';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
