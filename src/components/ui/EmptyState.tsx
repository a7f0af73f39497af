import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  detail?: string;
}

/** Says why there is nothing here. Its children are the next step. */
export function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 rounded-lg border border-dashed border-border px-5 py-8">
      <IconCircle name={icon} />
      <AppText variant="large" isBold className="text-center">
        {title}
      </AppText>
      {detail ? (
        <AppText tone="muted" className="text-center">
          {detail}
        </AppText>
      ) : null}
      {children && <View className="w-full max-w-sm gap-3 pt-1">{children}</View>}
    </View>
  );
}
