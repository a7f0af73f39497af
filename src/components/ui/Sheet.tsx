import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { HiddenPaneContext } from './screen-context';
import type { SheetProps } from './SheetContent';
import { SheetPanel } from './SheetPanel';

const NestedSheetContext = createContext<((sheet: SheetProps | null) => void) | null>(null);

/** The Modal gives the uppermost sheet Android's back button. */
function SheetModal(props: SheetProps): ReactNode {
  const [nestedSheet, setNestedSheet] = useState<SheetProps | null>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={(nestedSheet ?? props).onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <View
            aria-hidden={nestedSheet !== null}
            style={{ flex: 1, pointerEvents: nestedSheet ? 'none' : 'auto' }}
          >
            <NestedSheetContext value={setNestedSheet}>
              <SheetPanel {...props} />
            </NestedSheetContext>
          </View>
          {nestedSheet && <SheetPanel {...nestedSheet} />}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A bottom sheet that is open while it is mounted. One inside another shares its Modal: when two
 * stacked Modals unmount together, iOS dismisses only the upper, and the lower blocks every touch.
 */
export function Sheet(props: SheetProps): ReactNode {
  const setNestedSheet = use(NestedSheetContext);

  useLayoutEffect(() => {
    setNestedSheet?.(props);
    return () => setNestedSheet?.(null);
  }, [setNestedSheet, props]);

  return use(HiddenPaneContext) || setNestedSheet ? null : <SheetModal {...props} />;
}
