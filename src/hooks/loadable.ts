/** What every data hook returns. `data` is undefined until it has loaded. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  retry: () => unknown;
}

/** The `error` and `retry` of a Loadable whose data is derived from all of `sources`. */
export function combineLoadStatus(sources: Loadable<unknown>[]): Omit<Loadable<unknown>, 'data'> {
  return {
    error: sources.find(({ error }) => error)?.error,
    retry: () => sources.forEach(({ retry }) => retry()),
  };
}
