import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@/domain/common/domain-error';
import { UNREACHABLE_CODE } from '@/src/api/errors';
import { useAction } from '@/src/hooks/useAction';
import { useOutbox } from '@/src/offline/useOutbox';
import { ActionButton } from '../ui/ActionButton';

export function SendNowButton(): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const send = useAction(async () => {
    await outbox.flushQueues();
    if (outbox.state.getState().hasSendFailed) throw new DomainError(UNREACHABLE_CODE);
  });
  return (
    <ActionButton
      label={t('fitter.sync.sendNow')}
      icon="upload-cloud"
      variant="secondary"
      action={send}
    />
  );
}
