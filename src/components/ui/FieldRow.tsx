import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

/** Places fields side by side, or one to a row with large text. Give each `className="flex-1"`. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const isTextLarge = useIsTextLarge();
  const rows = isTextLarge ? Children.toArray(children) : [children];
  return rows.map((row, index) => (
    <View key={index} className="flex-row gap-3">
      {row}
    </View>
  ));
}
