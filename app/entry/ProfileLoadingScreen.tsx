import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/src/auth/sign-out';
import { Screen } from '@/src/components/ui/Screen';
import { Skeleton } from '@/src/components/ui/Skeleton';

/** Follows a sign-in until the profile arrives, which it cannot without a connection. */
export function ProfileLoadingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.signIn.title')} onBack={signOut}>
      <Skeleton />
    </Screen>
  );
}
