import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '@/src/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'neutral' }: PillProps): ReactNode {
  const textTone = tone === 'neutral' ? 'muted' : tone;
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 self-start rounded-2xl border px-2.5 py-1 ${TINT_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={13} tone={textTone} />}
      <AppText variant="caption" tone={textTone} isBold className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function PillRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
