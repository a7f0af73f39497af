import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { useChecklist } from './useChecklist';

/** Leads an admin from Today to the checklist, for as long as it has an open step. */
export function ChecklistReminder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useChecklist();
  if (!data || (!data.isSuspended && data.steps.every(({ isDone }) => isDone))) return null;
  return (
    <ListRow
      icon="flag"
      iconTone="warning"
      title={t('office.checklist.reminder')}
      detail={t('office.checklist.reminderDetail')}
      onPress={() => navigation.navigate('FitterTabs', { screen: 'Shop' })}
    />
  );
}
