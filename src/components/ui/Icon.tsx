import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { isRightToLeft } from '@/domain/common/languages';
import { TEXT_COLORS, TINT_CLASSES, type TextTone, type Tone } from '@/src/constants/theme';
import { useLanguage } from '@/src/i18n/language';

export type IconName = ComponentProps<typeof Feather>['name'];

const DIRECTIONAL_ICONS: IconName[] = [
  'chevron-left',
  'chevron-right',
  'arrow-left',
  'arrow-right',
  'send',
  'log-in',
  'log-out',
];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** A decorative icon. The control around it carries the name. */
export function Icon({ name, size = 18, tone = 'neutral' }: IconProps): ReactNode {
  const isMirrored = isRightToLeft(useLanguage()) && DIRECTIONAL_ICONS.includes(name);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, transform: [{ scaleX: isMirrored ? -1 : 1 }] }}
    >
      <Feather name={name} size={size} color={TEXT_COLORS[tone]} />
    </View>
  );
}

export function IconCircle({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full border ${TINT_CLASSES[tone]}`}
    >
      <Icon name={name} tone={tone} />
    </View>
  );
}
