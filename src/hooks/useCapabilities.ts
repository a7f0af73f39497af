import type { CallOutput } from '@/domain/calls';
import { HOUR_MS } from '@/domain/common/time';
import type { Loadable } from './loadable';
import { useCallQuery } from './useCallQuery';

/** Loads which optional services the server has. */
export function useCapabilities(): Loadable<CallOutput<'getCapabilities'>> {
  return useCallQuery('getCapabilities', {}, { cacheMs: HOUR_MS });
}
