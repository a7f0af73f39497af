import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Touchable } from '@/src/components/ui/Touchable';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { Notification } from '@/src/services/notification-service';
import { dismissBanner, useBanner } from './banner-service';

const BANNER_DURATION_MS = 6000;

function NoticeBanner({ notification }: { notification: Notification }): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(notification.title);

  useEffect(() => {
    const timer = setTimeout(dismissBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  function openNotification(): void {
    dismissBanner();
    useBanner.getState().listener?.onOpen(notification.link);
  }

  return (
    <Touchable
      role="link"
      onPress={openNotification}
      className="flex-row items-center gap-3 border-b border-accent bg-card px-page pb-2.5"
      style={{ paddingTop: insets.top + 10 }}
    >
      <Icon name="bell" tone="accent" />
      <View className="flex-1">
        <AppText isBold numberOfLines={1}>
          {notification.title}
        </AppText>
        <AppText variant="detail" numberOfLines={1}>
          {notification.body}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

/** Shows the banner above the app, not over it, so that it covers no control. */
export function BannerHost({ children }: PropsWithChildren): ReactNode {
  const latestNotification = useBanner((state) => state.notification);
  const [shownNotification, setShownNotification] = useState(latestNotification);
  const [isPressing, setIsPressing] = useState(false);
  // The banner moves the screen, which would cancel a press that is under way.
  if (!isPressing && shownNotification !== latestNotification) {
    setShownNotification(latestNotification);
  }
  const startPress = (): void => setIsPressing(true);
  const endPress = (): void => void setTimeout(() => setIsPressing(false));

  return (
    <View
      className="flex-1 bg-page"
      onPointerDown={startPress}
      onPointerUp={endPress}
      onPointerCancel={endPress}
      onTouchStart={startPress}
      onTouchEnd={endPress}
      onTouchCancel={endPress}
    >
      <View aria-live="polite">
        {shownNotification && <NoticeBanner notification={shownNotification} />}
      </View>
      {/* Its own provider measures the insets again below the banner. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}
