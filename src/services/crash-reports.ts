import { redactText } from '@/domain/common/redact-text';
import type { ErrorReporter } from './sentry';

let reporter: Promise<ErrorReporter | null> = Promise.resolve(null);

/** Starts Sentry if `dsn` is set. A failure to load or send is silent. */
export function startCrashReports(dsn: string | null): void {
  if (!dsn) return;
  reporter = import('./sentry')
    .then(({ startSentry }) => startSentry(dsn, redactText))
    .catch(() => null);
}

export function reportError(error: unknown): void {
  void reporter.then((report) => report?.(error));
}
