import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { TEXT_COLORS, TINT_CLASSES, type TextTone } from '@/src/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'border-accent bg-accent', tone: 'onAccent' },
  secondary: { classes: 'border-outline', tone: 'neutral' },
  danger: { classes: TINT_CLASSES.danger, tone: 'danger' },
  text: { classes: 'border-transparent', tone: 'accent' },
} as const satisfies Record<string, { classes: string; tone: TextTone }>;

const SIZE_CLASSES = {
  small: 'min-h-11 px-3',
  regular: 'min-h-[52px] px-4',
  large: 'min-h-16 px-4',
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** `large` is for a fitter's gloved thumb. */
  size?: keyof typeof SIZE_CLASSES;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isPending = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactNode {
  const { classes, tone } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isPending}
      aria-label={accessibilityLabel}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-md border py-2 ${SIZE_CLASSES[size]} ${classes} ${className}`}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={TEXT_COLORS[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText
        variant={size === 'large' ? 'large' : 'body'}
        tone={tone}
        isBold
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
