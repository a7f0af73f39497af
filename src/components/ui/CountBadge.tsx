import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** A count on the corner of its parent. The parent's label must say it to screen readers. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -top-1 min-w-[18px] items-center rounded-full bg-accent px-1 py-px"
      style={{ end: -2 }}
    >
      <AppText variant="caption" tone="onAccent" isBold allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
