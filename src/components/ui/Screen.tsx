import { useRef, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { COLUMN_CLASSES } from '@/src/constants/theme';
import type { Loadable } from '@/src/hooks/loadable';
import { useFocusedInputScroll } from '@/src/hooks/useFocusedInputScroll';
import { useRouteTitle } from '@/src/hooks/useRouteTitle';
import { Loaded } from './Loaded';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

// A keyboard can scroll a page of plain text only if the page takes focus.
const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

interface ScreenProps extends PropsWithChildren, ScreenFrameProps, ScreenHeaderProps {
  hasUnsavedChanges?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scrolling screen with a header. */
export function Screen({
  eyebrow,
  title,
  detail,
  hasUnsavedChanges = false,
  scrollRef: callerScrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  useRouteTitle(title);
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = callerScrollRef ?? ownScrollRef;
  const { contentRef, scrollProps } = useFocusedInputScroll(scrollRef);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        tabIndex={SCROLL_TAB_INDEX}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      >
        <View ref={contentRef} collapsable={false} className={`gap-4 pb-8 pt-1 ${COLUMN_CLASSES}`}>
          <ScreenHeader eyebrow={eyebrow} title={title} detail={detail} />
          {children}
        </View>
      </ScrollView>
      {hasUnsavedChanges && <UnsavedChangesGuard />}
    </ScreenFrame>
  );
}

interface LoadedScreenProps<T> {
  source: Loadable<T | null>;
  /** Shown over the loading, error and missing states. */
  title: string;
  /** Renders the whole screen. */
  children: (data: T) => ReactNode;
}

/** For a screen whose header or footer depends on its data. */
export function LoadedScreen<T>({ source, title, children }: LoadedScreenProps<T>): ReactNode {
  if (source.data !== undefined && source.data !== null) return children(source.data);
  return (
    <Screen title={title}>
      <Loaded source={source}>{children}</Loaded>
    </Screen>
  );
}
