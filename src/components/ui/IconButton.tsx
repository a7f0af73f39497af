import type { ReactNode } from 'react';
import type { TextTone } from '@/src/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  /** `onAccent` fills the button with the accent colour. */
  tone?: TextTone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  isDisabled,
}: IconButtonProps): ReactNode {
  const colorClasses = tone === 'onAccent' ? 'border-accent bg-accent' : 'border-border bg-surface';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-lg border ${colorClasses}`}
    >
      <Icon name={icon} size={20} tone={tone} />
    </Touchable>
  );
}
