import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES } from '@/src/constants/theme';
import { AppText } from '../ui/AppText';

const VARIANT_CLASSES = {
  own: 'self-end border-accent bg-accent',
  unsent: `self-end ${TINT_CLASSES.accent}`,
  other: 'self-start border-border bg-card',
};

interface BubbleProps {
  text: string;
  variant: keyof typeof VARIANT_CLASSES;
}

export function Bubble({ text, variant }: BubbleProps): ReactNode {
  return (
    <View className={`max-w-[85%] rounded-2xl border px-3.5 py-2.5 ${VARIANT_CLASSES[variant]}`}>
      <AppText selectable tone={variant === 'own' ? 'onAccent' : 'neutral'}>
        {text}
      </AppText>
    </View>
  );
}
