import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/src/constants/theme';
import { SheetContent, type SheetProps } from './SheetContent';

/** A bottom sheet that is open while it is mounted. The Modal gives it Android's back button. */
export function Sheet(props: SheetProps): ReactNode {
  const { onClose, hasUnsavedChanges = false } = props;
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <BottomSheet
            // By default the sheet is one accessibility element, which hides its controls.
            accessible={false}
            enablePanDownToClose={!hasUnsavedChanges}
            onClose={onClose}
            topInset={insets.top}
            backgroundStyle={{ backgroundColor: colors.surface }}
            handleIndicatorStyle={{ backgroundColor: colors.outline }}
            backdropComponent={(backdropProps) => (
              <BottomSheetBackdrop
                {...backdropProps}
                accessible={false}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                opacity={0.7}
                pressBehavior={hasUnsavedChanges ? 'none' : 'close'}
              />
            )}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <SheetContent {...props} />
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
