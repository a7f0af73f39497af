import { expect, jest, test } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';
const ERROR = new Error('failed');

/** Starts a fresh copy of the module, reports ERROR at once, and returns the Sentry mock. */
async function startAndReport(dsn) {
  jest.resetModules();
  const { reportError, startCrashReports } = jest.requireActual('@/src/services/crash-reports');
  startCrashReports(dsn);
  reportError(ERROR);
  await setImmediate();
  return jest.requireMock('@sentry/react-native');
}

test('Sentry is never called without a DSN', async () => {
  const { init, captureException } = await startAndReport(null);
  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('Sentry starts with the DSN, and without personal data or breadcrumbs', async () => {
  const { init } = await startAndReport(DSN);
  expect(init.mock.calls).toMatchObject([[{ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 }]]);
});

test('an error reported while Sentry loads is captured', async () => {
  const { captureException } = await startAndReport(DSN);
  expect(captureException).toHaveBeenCalledWith(ERROR);
});

test('an event is sent without contact details', async () => {
  const [[{ beforeSend }]] = (await startAndReport(DSN)).init.mock.calls;
  const event = {
    message: 'Mail to dana@example.com failed',
    exception: { values: [{ value: 'Cannot call +15125550142' }] },
    user: { email: 'dana@example.com' },
    request: { url: 'https://app.example.com/join/K7M2-Q9XD' },
    extra: { street: '4500 Manchaca Rd' },
  };
  expect(beforeSend(event)).toEqual({
    message: 'Mail to [redacted] failed',
    exception: { values: [{ value: 'Cannot call [redacted]' }] },
  });
});
