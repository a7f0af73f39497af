import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { signInWithCode } from '@/src/api/account';
import { ContactVerification } from '@/src/components/account/ContactVerification';
import { Screen } from '@/src/components/ui/Screen';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { useLanguage } from '@/src/i18n/language';
import { savePreferences, usePreferences } from '@/src/services/preferences';

/** Returns true, which tells Android that its back button was handled. */
function returnToWelcome(): boolean {
  void savePreferences({ mode: null });
  return true;
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const mode = usePreferences((preferences) => preferences.mode ?? 'customer');
  const hasSms = useCapabilities().data?.hasSms ?? true;

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', returnToWelcome);
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      eyebrow={t(`account.mode.${mode}`)}
      title={t('account.signIn.title')}
      detail={t('account.signIn.detail')}
      onBack={returnToWelcome}
    >
      <ContactVerification
        channel={hasSms ? 'any' : 'email'}
        submitLabel={t('account.signIn.title')}
        onSubmit={(proof) => signInWithCode({ ...proof, mode, language })}
      />
    </Screen>
  );
}
