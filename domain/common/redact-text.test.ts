import { expect, test } from 'vitest';
import { redactText } from './redact-text';

test.each(['pat@example.com', 'pat%40example.com', '+15125550142', '(512) 555-0142', '482913'])(
  'redacts %s',
  (secret) => {
    expect(redactText(`rejected ${secret} today`)).toBe('rejected [redacted] today');
  },
);

test('keeps the positions in a stack trace', () => {
  expect(redactText('at sendCode (index.js:4120:17)')).toBe('at sendCode (index.js:4120:17)');
});
