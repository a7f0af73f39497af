import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/ui/IconButton';

/** The controls beside the logo on every tab screen. */
export function TabActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="user"
      label={t('account.title')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
