import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 2500;

const useToast = create<{ message?: string }>(() => ({}));

/** Briefly confirms a success. Errors belong beside their control, in an ErrorAlert. */
export function showToast(message: string): void {
  useToast.setState({ message });
}

export function ToastHost(): ReactNode {
  const toast = useToast();
  useAnnouncement(toast.message);

  useEffect(() => {
    if (!toast.message) return undefined;
    const timer = setTimeout(() => useToast.setState({ message: undefined }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    // Above the tab bar and a pinned button, and never in the way of a tap.
    <View
      aria-live="polite"
      className="pointer-events-none absolute inset-x-0 bottom-40 items-center px-page"
    >
      {toast.message ? (
        <View className="max-w-full flex-row items-center gap-2 rounded-md bg-text px-4 py-3">
          <Icon name="check" tone="onAccent" />
          <AppText tone="onAccent" isBold className="shrink">
            {toast.message}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}
