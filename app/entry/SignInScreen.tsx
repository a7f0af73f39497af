import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signInWithCode } from '@/src/api/auth';
import { ContactVerification } from '@/src/components/account/ContactVerification';
import { Screen } from '@/src/components/ui/Screen';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { useLanguage } from '@/src/i18n/language';
import { savePreferences, usePreferences } from '@/src/services/preferences';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const mode = usePreferences((preferences) => preferences.mode ?? 'customer');
  const hasSms = useCapabilities().data?.hasSms ?? true;

  return (
    <Screen
      eyebrow={t(`account.mode.${mode}`)}
      title={t('account.signIn.title')}
      detail={t('account.signIn.detail')}
      onBack={() => savePreferences({ mode: null })}
    >
      <ContactVerification
        channel={hasSms ? 'any' : 'email'}
        submitLabel={t('account.signIn.title')}
        onSubmit={(proof) => signInWithCode({ ...proof, mode, language })}
      />
    </Screen>
  );
}
