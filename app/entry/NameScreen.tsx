import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/src/auth/sign-out';
import { NameForm } from '@/src/components/account/NameForm';
import { Screen } from '@/src/components/ui/Screen';

export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      eyebrow={t('account.name.eyebrow')}
      title={t('account.name.title')}
      detail={t('account.name.detail')}
      onBack={signOut}
    >
      <NameForm submitLabel={t('common.continue')} />
    </Screen>
  );
}
