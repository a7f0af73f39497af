import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTICE_CHANNELS, type NoticeChannel } from '@/domain/notices/delivery';
import { updateProfile } from '@/src/api/account';
import { useProfile } from '@/src/auth/useSession';
import { useAction } from '@/src/hooks/useAction';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { ErrorAlert } from '../ui/Alert';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/ToggleRows';

/** Returns why `channel` cannot reach the user, or null if it can. */
function useUnavailableReason(channel: NoticeChannel): string | null {
  const { t } = useTranslation();
  const { email, phone } = useProfile();
  const hasSms = useCapabilities().data?.hasSms;
  if (channel === 'email') return email ? null : t('notices.settings.noAddress.email');
  if (hasSms === false) return t('notices.settings.smsUnavailable');
  return phone ? null : t('notices.settings.noAddress.sms');
}

function ChannelSwitch({ channel }: { channel: NoticeChannel }): ReactNode {
  const { t } = useTranslation();
  const { id, noticeChannels } = useProfile();
  const unavailableReason = useUnavailableReason(channel);
  const save = useAction((isOn: boolean) =>
    updateProfile(id, { noticeChannels: { ...noticeChannels, [channel]: isOn } }),
  );
  return (
    <>
      <SwitchRow
        label={t(`notices.settings.${channel}`)}
        detail={unavailableReason ?? t('notices.settings.detail')}
        value={noticeChannels[channel] && unavailableReason === null}
        isDisabled={unavailableReason !== null}
        onChange={save.run}
      />
      <ErrorAlert error={save.error} />
    </>
  );
}

export function NoticeSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('notices.title')}>
      <Card>
        {NOTICE_CHANNELS.map((channel) => (
          <ChannelSwitch key={channel} channel={channel} />
        ))}
      </Card>
    </Section>
  );
}
