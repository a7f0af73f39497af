import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A small button or pill at the end of the title's row. */
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="subheading" headingLevel={2} className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
