import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import type { CallOutput } from '@/domain/calls';
import { formatInviteCode, getInviteLink } from '@/domain/members/invite';
import { useAction } from '@/src/hooks/useAction';
import { useFormat } from '@/src/i18n/useFormat';
import { getAppEntry } from '@/src/services/app-entry';
import { QrCode } from '../QrCode';
import { ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface InviteSheetProps {
  invite: CallOutput<'createInvite'>;
  shopName: string;
  onClose: () => void;
}

export function InviteSheet({ invite, shopName, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatInstant } = useFormat();
  const [isCopied, setIsCopied] = useState(false);
  const code = formatInviteCode(invite.code);
  const link = getInviteLink(getAppEntry().config.appUrl, invite.code);
  const message = t('office.invites.message', { shopName, code, link });
  const copy = useAction(async () => setIsCopied(await setStringAsync(message)));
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
      <ErrorAlert error={copy.error ?? share.error} />
      {Platform.OS !== 'web' && (
        <Button label={t('office.invites.share')} icon="share" onPress={share.run} />
      )}
      <Button
        label={t(isCopied ? 'office.invites.copied' : 'office.invites.copy')}
        icon={isCopied ? 'check' : 'copy'}
        variant="secondary"
        onPress={copy.run}
      />
    </Sheet>
  );
}
