import { redactText } from '@/domain/common/redact-text';

let sentry: Promise<typeof import('./sentry') | null> = Promise.resolve(null);

/** Starts Sentry if `dsn` is set. A failure to load or send is silent. */
export function startCrashReports(dsn: string | null): void {
  if (!dsn) return;
  sentry = import('./sentry')
    .then((client) => {
      client.startSentry(dsn, redactText);
      return client;
    })
    .catch(() => null);
}

export function reportError(error: unknown): void {
  void sentry.then((client) => client?.captureException(error));
}
