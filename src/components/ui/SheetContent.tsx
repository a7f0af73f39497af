import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** While false, a tap outside or a swipe does not close the sheet. Typed text needs a FormSheet. */
  isDismissible?: boolean;
}

export function SheetContent({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-xl gap-4 self-center p-page"
      style={{ marginBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-3">
        <AppText variant="heading" headingLevel={2} className="flex-1">
          {title}
        </AppText>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}
