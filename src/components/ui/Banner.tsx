import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useNetwork } from '@/src/services/network';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** A strip under the top bar, for a state that concerns the whole screen. */
export function Banner({
  message,
  icon,
  tone,
}: {
  message: string;
  icon: IconName;
  tone: Tone;
}): ReactNode {
  useAnnouncement(message);
  return (
    <View
      role="status"
      aria-live="polite"
      className={`mb-2 flex-row items-center justify-center gap-2 border-y px-page py-2 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="detail" tone={tone} isBold className="shrink">
        {message}
      </AppText>
    </View>
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useNetwork();
  return isOnline ? null : <Banner message={t('common.offline')} icon="wifi-off" tone="warning" />;
}
