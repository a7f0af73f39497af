import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Member } from '@/domain/members/member';
import { callServer } from '@/src/api/call-server';
import { useProfile } from '@/src/auth/useSession';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { IconCircle } from '../ui/Icon';
import { Pill } from '../ui/Pill';

export function MemberCard({ member, isOwner }: { member: Member; isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id: uid, name, role } = member;
  const isSelf = useProfile().id === uid;
  const roleChange = role === 'admin' ? 'demote' : 'promote';
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle name={role === 'admin' ? 'key' : 'tool'} />
        <View className="flex-1">
          <AppText isBold>{name}</AppText>
          <AppText variant="detail" tone="muted">
            {t(`office.members.role.${isOwner ? 'owner' : role}`)}
          </AppText>
        </View>
        {isSelf && <Pill label={t('office.members.you')} />}
      </View>
      {!isSelf && !isOwner && (
        <View role="group" aria-label={name} className="flex-row flex-wrap gap-2">
          <ConfirmButton
            label={t(`office.members.${roleChange}.label`)}
            variant="secondary"
            size="small"
            className="grow"
            title={name}
            message={t(`office.members.${roleChange}.message`)}
            isDestructive={false}
            onConfirm={() =>
              callServer('setMemberRole', { uid, role: role === 'admin' ? 'fitter' : 'admin' })
            }
          />
          <ConfirmButton
            label={t('office.members.remove.label')}
            size="small"
            className="grow"
            title={t('office.members.remove.title', { name })}
            message={t('office.members.remove.message')}
            onConfirm={() => callServer('removeMember', { uid })}
          />
        </View>
      )}
    </Card>
  );
}
