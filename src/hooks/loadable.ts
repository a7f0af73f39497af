/** What every data hook returns. `data` is undefined until it has loaded. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  retry: () => unknown;
}
