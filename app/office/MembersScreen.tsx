import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallOutput } from '@/domain/calls';
import { queryMembers } from '@/domain/members/queries';
import type { Shop } from '@/domain/shops/shop';
import { callServer } from '@/src/api/call-server';
import { refreshCall } from '@/src/api/query-client';
import { InviteSheet } from '@/src/components/members/InviteSheet';
import { MemberCard } from '@/src/components/members/MemberCard';
import { OpenInvites } from '@/src/components/members/OpenInvites';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Loaded } from '@/src/components/ui/Loaded';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useAction } from '@/src/hooks/useAction';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';
import { createId } from '@/src/services/create-id';

function MembersView({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const members = useLiveQuery(queryMembers(shop.id));
  const [idempotencyKey, setIdempotencyKey] = useState(createId);
  const [invite, setInvite] = useState<CallOutput<'createInvite'> | null>(null);

  const createInvite = useAction(async () => {
    setInvite(await callServer('createInvite', { idempotencyKey }));
    setIdempotencyKey(createId());
    await refreshCall('listInvites');
  });
  // Clients cannot listen to invites, but a new member means that one was used.
  const memberCount = members.data?.length;
  useEffect(() => void refreshCall('listInvites'), [memberCount]);

  return (
    <Screen
      eyebrow={t('office.hub.title')}
      title={t('office.menu.Members.title')}
      detail={t('office.members.detail')}
      footer={
        <ActionButton label={t('office.invites.create')} icon="user-plus" action={createInvite} />
      }
    >
      <Loaded source={members}>
        {(data) =>
          data.map((member) => (
            <MemberCard key={member.id} member={member} isOwner={member.id === shop.ownerId} />
          ))
        }
      </Loaded>
      <OpenInvites />
      {invite && (
        <InviteSheet invite={invite} shopName={shop.name} onClose={() => setInvite(null)} />
      )}
    </Screen>
  );
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedScreen source={useShop()} title={t('office.menu.Members.title')}>
      {(shop) => <MembersView shop={shop} />}
    </LoadedScreen>
  );
}
