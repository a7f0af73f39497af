import { useEffect, useEffectEvent, useState } from 'react';
import type { CollectionPath, QuerySpec } from '@/domain/common/collections';
import { DomainError } from '@/domain/common/domain-error';
import { SECOND_MS } from '@/domain/common/time';
import { watchDocument, watchQuery, type LiveObserver, type Unsubscribe } from '../api/documents';
import { UNREACHABLE_CODE } from '../api/errors';
import { useNetwork } from '../services/network';
import type { Loadable } from './loadable';

const FIRST_RESULT_TIMEOUT_MS = 15 * SECOND_MS;

interface LiveState<T> {
  key: string | null;
  data?: T;
  error?: unknown;
}

/** Listens while mounted. A new `key` clears the data; a new `pageCount` listens again and keeps it. */
function useSubscription<T>(
  key: string | null,
  subscribe: (observer: LiveObserver<T>) => Unsubscribe | null,
  pageCount: number = 1,
): Loadable<T> {
  const [state, setState] = useState<LiveState<T>>({ key });
  const [attempt, setAttempt] = useState(0);
  const startSubscription = useEffectEvent(subscribe);

  useEffect(() => {
    if (key === null) return undefined;
    // The listener stays attached after the timeout, so data replaces the error when it arrives.
    const timer = setTimeout(
      () =>
        setState((previous) => ({
          key,
          data: previous.key === key ? previous.data : undefined,
          error: new DomainError(UNREACHABLE_CODE),
        })),
      useNetwork.getState().isOnline ? FIRST_RESULT_TIMEOUT_MS : 0,
    );
    function setResult(result: Omit<LiveState<T>, 'key'>): void {
      clearTimeout(timer);
      setState({ key, ...result });
    }
    const unsubscribe = startSubscription({
      onData: (data) => setResult({ data }),
      onError: (error) => setResult({ error }),
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [key, pageCount, attempt]);

  function retry(): void {
    setState((previous) => ({ ...previous, error: undefined }));
    setAttempt((count) => count + 1);
  }

  const isCurrent = state.key === key;
  return {
    data: isCurrent ? state.data : undefined,
    error: isCurrent ? state.error : undefined,
    retry,
  };
}

/** `data` is null for a missing document. A null `id` skips the listener. */
export function useLiveDocument<T>(path: CollectionPath<T>, id: string | null): Loadable<T | null> {
  return useSubscription<T | null>(id ? `${path}/${id}` : null, (observer) =>
    id ? watchDocument(path, id, observer) : null,
  );
}

export interface LiveList<T> extends Loadable<T[]> {
  /** Extends the query by another `limit` documents. Undefined when there are no more. */
  loadMore?: () => void;
}

/** A null `spec` skips the listener. `spec` is compared by value. */
export function useLiveQuery<T>(spec: QuerySpec<T> | null): LiveList<T> {
  const key = spec && JSON.stringify(spec);
  const [paging, setPaging] = useState({ key, pageCount: 1 });
  const pageCount = paging.key === key ? paging.pageCount : 1;
  const limit = (spec?.limit ?? 0) * pageCount;
  const list = useSubscription<T[]>(
    key,
    (observer) => spec && watchQuery({ ...spec, limit }, observer),
    pageCount,
  );
  const hasMore = list.data?.length === limit;
  return {
    ...list,
    loadMore: hasMore ? () => setPaging({ key, pageCount: pageCount + 1 }) : undefined,
  };
}
