import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/ui/Screen';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Messages')} />;
}
