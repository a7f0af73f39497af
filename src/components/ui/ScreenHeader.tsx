import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  eyebrow?: string;
  title: string;
  /** One sentence. */
  detail?: string;
}

export function ScreenHeader({ eyebrow, title, detail }: ScreenHeaderProps): ReactNode {
  return (
    <View className="gap-1">
      {eyebrow ? (
        <AppText variant="caption" tone="accent" isBold className="uppercase">
          {eyebrow}
        </AppText>
      ) : null}
      <AppText variant="title" headingLevel={1}>
        {title}
      </AppText>
      {detail ? <AppText tone="muted">{detail}</AppText> : null}
    </View>
  );
}
