import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for the hint or error under a field. */
const FIELD_MARGIN_PX = 32;

interface FocusedInputScroll {
  /** For the scroll view's only child, which must not be collapsable. */
  contentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
}

/**
 * Keeps the focused field visible when the keyboard shrinks its scroll view. Android and browsers
 * do this themselves. iOS does not account for the footer that is pinned above the keyboard.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
): FocusedInputScroll {
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  const scrollProps: FocusedInputScroll['scrollProps'] = {
    onScroll: ({ nativeEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent: { layout } }) => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      // The callback does not run for an input outside the content.
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = top + height + FIELD_MARGIN_PX - layout.height;
        if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y });
      });
    },
  };

  return { contentRef, scrollProps: Platform.OS === 'ios' ? scrollProps : {} };
}
