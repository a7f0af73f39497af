import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/src/auth/sign-out';
import { useSyncStatus } from '@/src/offline/useSyncStatus';
import { UnsentChangesRow } from '../offline/UnsentChangesRow';
import { ConfirmButton } from '../ui/Confirm';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { waitingCount } = useSyncStatus();

  return (
    <>
      <UnsentChangesRow />
      <ConfirmButton
        label={t('account.signOut.label')}
        icon="log-out"
        variant="secondary"
        title={t('account.signOut.title')}
        message={
          waitingCount > 0
            ? t('fitter.sync.signOutWarning', { count: waitingCount })
            : t('account.signOut.message')
        }
        onConfirm={signOut}
      />
    </>
  );
}
