import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ENTRY_MODES } from '@/domain/account/profile';
import { LanguagePicker } from '@/src/components/account/LanguagePicker';
import { TreadPattern } from '@/src/components/account/TreadPattern';
import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { Logo } from '@/src/components/ui/Logo';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { savePreferences } from '@/src/services/preferences';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollView contentContainerClassName="grow justify-center">
        <View className="w-full max-w-xl grow gap-4 self-center p-page md:grow-0 md:gap-6">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Logo />
            <LanguagePicker />
          </View>
          <TreadPattern />
          <ScreenHeader
            eyebrow={t('account.welcome.eyebrow')}
            title={t('account.welcome.title')}
            detail={t('account.welcome.detail')}
          />
          {ENTRY_MODES.map((mode) => (
            <ChoiceCard
              key={mode}
              icon={mode === 'customer' ? 'user' : 'tool'}
              title={t(`account.mode.${mode}`)}
              detail={t(`account.welcome.${mode}`)}
              onPress={() => savePreferences({ mode })}
            />
          ))}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}
