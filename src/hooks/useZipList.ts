import { useEffect, useMemo, useState } from 'react';
import { MAX_COVERAGE_ZIPS } from '@/domain/common/limits';
import { MINUTE_MS } from '@/domain/common/time';
import type { ZipArea } from '@/domain/geo/distance';
import { parseZipList, type RejectedZip } from '@/domain/geo/zip-list';
import type { Loadable } from './loadable';
import { useCallQuery } from './useCallQuery';

// Long enough that a ZIP is not flagged while it is still being typed.
const DEBOUNCE_MS = 700;

interface CheckedZipList {
  rejected: RejectedZip[];
  lookup: Loadable<{ areas: ZipArea[]; unknownZips: string[] }>;
}

/** Reads the ZIPs in `text` and looks them up, once typing pauses. */
export function useZipList(text: string): CheckedZipList {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { zips, rejected } = useMemo(() => parseZipList(debouncedText), [debouncedText]);
  const lookup = useCallQuery(
    'findZips',
    { zips: zips.slice(0, MAX_COVERAGE_ZIPS) },
    { cacheMs: MINUTE_MS, keepsPreviousResult: true },
  );
  return { rejected, lookup };
}
