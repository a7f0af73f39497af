import type { PropsWithChildren, ReactNode } from 'react';
import { useLocaleSync } from '@/src/hooks/useLocaleSync';

/** Runs the work that lasts as long as a sign-in, whichever screen is open. */
export function SessionServices({ children }: PropsWithChildren): ReactNode {
  useLocaleSync();
  return children;
}
