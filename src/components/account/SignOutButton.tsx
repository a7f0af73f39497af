import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/src/auth/session-store';
import { useGoBack } from '@/src/hooks/useGoBack';
import { ConfirmButton } from '../ui/Confirm';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  function leaveAndSignOut(): Promise<void> {
    // In a browser this screen's address would otherwise open it for the next account.
    goBack();
    return signOut();
  }

  return (
    <ConfirmButton
      label={t('account.signOut.label')}
      icon="log-out"
      variant="secondary"
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      onConfirm={leaveAndSignOut}
    />
  );
}
