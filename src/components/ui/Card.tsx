import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '@/src/constants/theme';
import { getCurrentItemProps } from './control-props';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => unknown;
  /** Marks the card whose detail is open beside the list. */
  isSelected?: boolean;
  className?: string;
}

export function Card({
  tone,
  onPress,
  isSelected = false,
  className = '',
  children,
}: CardProps): ReactNode {
  const idleClasses = tone ? TINT_CLASSES[tone] : 'border-border bg-surface';
  const classes = `gap-3 rounded-lg border p-4 ${isSelected ? 'border-accent bg-accent/12' : idleClasses} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Touchable onPress={onPress} className={classes} {...getCurrentItemProps(isSelected)}>
      {children}
    </Touchable>
  );
}
