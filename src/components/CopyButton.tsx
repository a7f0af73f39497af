import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/src/hooks/useAction';
import { ActionButton } from './ui/ActionButton';

interface CopyButtonProps {
  text: string;
  label: string;
  copiedLabel: string;
}

/** Confirms the copy on the button, because on a phone a toast would appear behind a sheet. */
export function CopyButton({ text, label, copiedLabel }: CopyButtonProps): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  const copy = useAction(async () => setIsCopied(await setStringAsync(text)));
  return (
    <ActionButton
      label={isCopied ? copiedLabel : label}
      icon={isCopied ? 'check' : 'copy'}
      variant="secondary"
      action={copy}
    />
  );
}
