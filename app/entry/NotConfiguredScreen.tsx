import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Alert } from '@/src/components/ui/Alert';

export function NotConfiguredScreen({ missingSettings }: { missingSettings: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center p-page">
      <Alert
        tone="danger"
        message={t('common.notConfigured', { names: missingSettings.join(', ') })}
      />
    </View>
  );
}
