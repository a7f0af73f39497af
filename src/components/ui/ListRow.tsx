import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/src/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';

interface ListRowProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => unknown;
  isSelected?: boolean;
}

export function ListRow({
  icon,
  iconTone,
  title,
  detail,
  trailing,
  onPress,
  isSelected,
}: ListRowProps): ReactNode {
  return (
    <Card onPress={onPress} isSelected={isSelected} className="flex-row items-center py-3">
      <IconCircle name={icon} tone={iconTone} />
      <View className="flex-1">
        <AppText isBold>{title}</AppText>
        {detail ? (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing && <View className="shrink">{trailing}</View>}
      {onPress && <Icon name="chevron-right" tone="muted" />}
    </Card>
  );
}
