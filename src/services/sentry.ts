import { captureException, init, type ErrorEvent } from '@sentry/react-native';

export type ErrorReporter = (error: unknown) => unknown;

export function startSentry(dsn: string, redactText: (text: string) => string): ErrorReporter {
  function removeContactDetails(event: ErrorEvent): ErrorEvent {
    for (const exception of event.exception?.values ?? []) {
      exception.value &&= redactText(exception.value);
    }
    return {
      ...event,
      message: event.message && redactText(event.message),
      user: undefined,
      request: undefined,
      extra: undefined,
    };
  }
  // Breadcrumbs record tapped labels and URLs, which can hold names and addresses.
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removeContactDetails });
  return captureException;
}
