import { useAction, type Action } from '@/src/hooks/useAction';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** An outbox write ends before a double tap's second half, so the action stays pending a moment longer. */
export function useOneTapAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<void>,
): Action<Args> {
  return useAction(async (...args: Args) => {
    await operation(...args);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });
}
