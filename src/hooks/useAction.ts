import { useRef, useState } from 'react';
import { DomainError } from '@/domain/common/domain-error';
import { reportError } from '../services/crash-reports';

export interface Action<Args extends unknown[] = []> {
  /** Resolves to whether the operation succeeded. It never rejects, and ignores a second tap. */
  run: (...args: Args) => Promise<boolean>;
  isPending: boolean;
  error: unknown;
  clearError: () => void;
}

export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => unknown,
): Action<Args> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // State changes only on the next render, which is too late for two taps in one frame.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await operation(...args);
      return true;
    } catch (caughtError) {
      if (!(caughtError instanceof DomainError)) reportError(caughtError);
      setError(caughtError);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
