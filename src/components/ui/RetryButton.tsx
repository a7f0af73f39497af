import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';

export function RetryButton({ onPress }: Pick<ButtonProps, 'onPress'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.retry')}
      icon="refresh-cw"
      variant="secondary"
      size="small"
      onPress={onPress}
    />
  );
}
