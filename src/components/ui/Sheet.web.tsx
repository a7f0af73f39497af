import { use, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useIsWide } from '@/src/hooks/useIsWide';
import { HiddenPaneContext } from './screen-context';
import { SheetContent, type SheetProps } from './SheetContent';

/** In a browser a sheet is a dialog, which traps focus and closes on Escape. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, onClose, isDismissible = true } = props;
  const isWide = useIsWide();
  if (use(HiddenPaneContext)) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View className={`flex-1 items-center ${isWide ? 'justify-center' : 'justify-end'}`}>
        <View
          className={`z-10 max-h-[92%] w-full max-w-xl border border-border bg-surface ${isWide ? 'rounded-2xl' : 'rounded-t-2xl'}`}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <SheetContent {...props} />
          </ScrollView>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={isDismissible ? onClose : undefined}
          className="absolute inset-0 bg-page/80"
        />
      </View>
    </Modal>
  );
}
