import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View className="gap-2">
      <AppText variant="detail" tone="muted">
        {label}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 rounded-full bg-border"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
