import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

/** Leads an admin from the preview of their shop to its list of service pages. */
export function ManageServicesButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('providers.list.manage')}
      icon="edit-2"
      onPress={() => navigation.navigate('ServicePages', undefined, { pop: true })}
    />
  );
}
