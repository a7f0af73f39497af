import { isRunningInExpoGo, reloadAppAsync } from 'expo';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { isRightToLeft } from '@/domain/common/languages';
import { useLanguage } from './language';

/** Lays the app out in the language's direction. */
export function DirectionView({ children }: PropsWithChildren): ReactNode {
  const isRtl = isRightToLeft(useLanguage());

  useEffect(() => {
    // Expo Go resets the native direction at each start, so a restart there would repeat forever.
    if (I18nManager.isRTL === isRtl || isRunningInExpoGo()) return;
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    // Native views and gestures read the direction only at start.
    void reloadAppAsync();
  }, [isRtl]);

  return (
    <View className="flex-1 bg-page" style={{ direction: isRtl ? 'rtl' : 'ltr' }}>
      {children}
    </View>
  );
}
