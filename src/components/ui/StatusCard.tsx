import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/src/constants/theme';
import { getCurrentItemProps } from './control-props';
import { Touchable } from './Touchable';

interface StatusCardProps extends PropsWithChildren {
  tone: Tone;
  onPress: () => unknown;
  /** Marks the card whose detail is open beside the list. */
  isSelected?: boolean;
}

/** A job, request or lead in a list, with its status colour along the leading edge. */
export function StatusCard({
  tone,
  onPress,
  isSelected = false,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className={`flex-row overflow-hidden rounded-2xl border ${isSelected ? 'border-accent bg-accent/12' : 'border-border bg-card'}`}
      {...getCurrentItemProps(isSelected)}
    >
      <View className="w-[5px]" style={{ backgroundColor: TONE_COLORS[tone] }} />
      <View className="flex-1 gap-2.5 p-4">{children}</View>
    </Touchable>
  );
}
