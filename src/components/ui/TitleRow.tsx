import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

/** A card's title, with a price or button beside it or, with large text, under it. */
export function TitleRow({
  trailing,
  children,
}: PropsWithChildren<{ trailing: ReactNode }>): ReactNode {
  const isStacked = useIsTextLarge();
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-3'}>
      <View className={isStacked ? '' : 'flex-1'}>{children}</View>
      <View className={isStacked ? 'items-start' : 'max-w-[55%] items-end'}>{trailing}</View>
    </View>
  );
}
