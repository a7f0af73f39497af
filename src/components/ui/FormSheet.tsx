import { useState, type ReactNode } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetContent';

/** While `isDirty`, asks before the close button, Escape or Android's back button closes it. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...props
}: SheetProps & { isDirty: boolean }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      isDismissible={!isDirty}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      {...props}
    >
      {children}
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
