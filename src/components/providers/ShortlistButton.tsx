import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getShortlistPath } from '@/domain/providers/shortlist';
import { addToShortlist, removeFromShortlist } from '@/src/api/providers';
import { useProfile } from '@/src/auth/useSession';
import { useAction } from '@/src/hooks/useAction';
import { useLiveDocument } from '@/src/hooks/useLive';
import { ActionButton } from '../ui/ActionButton';
import { showToast } from '../ui/Toast';

/** Adds a shop to the user's shortlist, or removes it. */
export function ShortlistButton({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useProfile();
  const isShortlisted = Boolean(useLiveDocument(getShortlistPath(uid), shopId).data);
  const toggle = useAction(async () => {
    await (isShortlisted ? removeFromShortlist(uid, shopId) : addToShortlist(uid, shopId));
    showToast(t(isShortlisted ? 'providers.shortlist.removed' : 'providers.shortlist.added'));
  });
  return (
    <ActionButton
      label={t(isShortlisted ? 'providers.shortlist.remove' : 'providers.shortlist.add')}
      icon={isShortlisted ? 'minus-circle' : 'heart'}
      variant="secondary"
      action={toggle}
    />
  );
}
