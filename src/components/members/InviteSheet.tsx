import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import type { CallOutput } from '@/domain/calls';
import { formatInviteCode, getInviteLink } from '@/domain/members/invite';
import { useAction } from '@/src/hooks/useAction';
import { useFormat } from '@/src/i18n/useFormat';
import { getAppEntry } from '@/src/services/app-entry';
import { CopyButton } from '../CopyButton';
import { QrCode } from '../QrCode';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';

interface InviteSheetProps {
  invite: CallOutput<'createInvite'>;
  shopName: string;
  onClose: () => void;
}

export function InviteSheet({ invite, shopName, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatInstant } = useFormat();
  const code = formatInviteCode(invite.code);
  const link = getInviteLink(getAppEntry().config.appUrl, invite.code);
  const message = t('office.invites.message', { shopName, code, link });
  const share = useAction(() => Share.share({ message }));

  return (
    <Sheet title={t('office.join.code')} onClose={onClose}>
      <QrCode value={link} label={t('office.invites.qrCode')} />
      <AppText variant="total" selectable className="self-center">
        {formatCode(code)}
      </AppText>
      <AppText tone="muted">
        {t('office.invites.terms', { date: formatInstant(invite.expiresAt, 'dayTime') })}
      </AppText>
      {Platform.OS !== 'web' && (
        <ActionButton label={t('office.invites.share')} icon="share" action={share} />
      )}
      <CopyButton
        text={message}
        label={t('office.invites.copy')}
        copiedLabel={t('office.invites.copied')}
      />
    </Sheet>
  );
}
