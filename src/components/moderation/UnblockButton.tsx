import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Block } from '@/domain/moderation/block';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { ActionButton } from '../ui/ActionButton';

export function UnblockButton({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { owner, target, targetName } = block;
  const unblock = useAction(() => callServer('removeBlock', { owner, target }));
  return (
    <ActionButton
      label={t('chat.moderation.unblock')}
      accessibilityLabel={t('chat.moderation.unblockName', { name: targetName })}
      variant="secondary"
      size="small"
      action={unblock}
    />
  );
}
