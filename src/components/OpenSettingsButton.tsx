import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from './ui/Button';

/** Leads to where a refused permission can be granted. A web page cannot open those settings. */
export function OpenSettingsButton(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return null;
  return (
    <Button
      label={t('maps.openSettings')}
      icon="settings"
      variant="secondary"
      size="small"
      onPress={() => Linking.openSettings()}
    />
  );
}
