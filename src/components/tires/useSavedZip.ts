import { useLastSearchPlace } from './useLastSearchPlace';

/** Returns the ZIP of the user's last tire search, or else of their saved address. */
export function useSavedZip(): string | undefined {
  return useLastSearchPlace().place?.zip || undefined;
}
