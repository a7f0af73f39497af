import type { ReactNode } from 'react';
import type { Action } from '@/src/hooks/useAction';
import { ErrorAlert } from './Alert';
import { Button, type ButtonProps } from './Button';

type ActionButtonProps = Omit<ButtonProps, 'onPress' | 'isPending'> & { action: Action };

/** Runs `action`, with a spinner while it is pending and its error above. */
export function ActionButton({ action, ...buttonProps }: ActionButtonProps): ReactNode {
  return (
    <>
      <ErrorAlert error={action.error} />
      <Button {...buttonProps} isPending={action.isPending} onPress={action.run} />
    </>
  );
}
