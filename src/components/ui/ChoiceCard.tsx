import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, IconCircle, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => unknown;
  /** With it the card is a radio button; without it, a button that leads on. */
  isSelected?: boolean;
  pill?: ReactNode;
}

export function ChoiceCard({
  icon,
  title,
  detail,
  onPress,
  isSelected,
  pill,
}: ChoiceCardProps): ReactNode {
  const isRadio = isSelected !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3.5 overflow-hidden rounded-lg border p-4 ${isSelected ? 'border-accent bg-accent/12' : 'border-border bg-surface'}`}
    >
      {isSelected && (
        <View className="absolute inset-y-3 w-1 rounded bg-accent" style={{ start: 0 }} />
      )}
      <IconCircle name={icon} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="heading" tone={isSelected ? 'accent' : 'neutral'} className="shrink">
            {title}
          </AppText>
          {pill}
        </View>
        <AppText variant="detail" tone="muted">
          {detail}
        </AppText>
      </View>
      {!isRadio && <Icon name="arrow-right" size={20} tone="accent" />}
    </Touchable>
  );
}
