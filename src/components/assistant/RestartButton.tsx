import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/Confirm';
import { IconButton } from '../ui/IconButton';

export function RestartButton({ onRestart }: { onRestart: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('assistant.restart.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('assistant.restart.title')}
          message={t('assistant.restart.message')}
          confirmLabel={t('assistant.restart.label')}
          onConfirm={onRestart}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
