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
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet
      hasUnsavedChanges={isDirty}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      {...props}
    >
      {children}
      {isAsking && <DiscardSheet onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </Sheet>
  );
}
