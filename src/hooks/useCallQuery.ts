import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { CallInput, CallName, CallOutput } from '@/domain/calls';
import { callServer } from '../api/call-server';
import type { Loadable } from './loadable';

interface CallQueryOptions {
  /** How long a result may be reused by other screens. By default it is not. */
  cacheMs?: number;
  /** Keeps the last result on screen while that of a new `input` loads. */
  keepsPreviousResult?: boolean;
}

/** Loads the result of a read-only call. A null `input` skips the call. */
export function useCallQuery<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
  { cacheMs = 0, keepsPreviousResult = false }: CallQueryOptions = {},
): Loadable<CallOutput<Name>> {
  const { data, error, refetch } = useQuery<CallOutput<Name>>({
    queryKey: [name, input],
    queryFn: input === null ? skipToken : () => callServer(name, input),
    staleTime: cacheMs,
    gcTime: cacheMs,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
  return { data, error, retry: () => refetch() };
}
