import { useEffect, useState } from 'react';
import type { Instant } from '@/domain/common/time';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs: number): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
