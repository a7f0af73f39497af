import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/src/constants/theme';
import { useFocusedInputScroll } from '@/src/hooks/useFocusedInputScroll';
import { SheetContent, type SheetProps } from './SheetContent';

/** A phone's sliding panel and its backdrop, which cover the parent view. */
export function SheetPanel(props: SheetProps): ReactNode {
  const { onClose, isDismissible = true } = props;
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, scrollProps } = useFocusedInputScroll(scrollRef);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      // Only the handle drags. A pan on the content would cancel a held microphone button.
      enableContentPanningGesture={false}
      enablePanDownToClose={isDismissible}
      onClose={onClose}
      topInset={insets.top}
      backgroundStyle={{ backgroundColor: colors.surface }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      backdropComponent={renderBackdrop}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View ref={contentRef} collapsable={false}>
          <SheetContent {...props} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
