import { expect, test } from 'vitest';
import { parseServerConfig } from './config';

const environment = {
  APP_URL: 'https://app.example.com/',
  PUBLIC_URL: 'https://pay.example.com',
  MAIL_FROM: 'Lugline <mail@example.com>',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  HASH_SECRET: 'x'.repeat(32),
};

test('removes the trailing slash of an address', () => {
  expect(parseServerConfig(environment).APP_URL).toBe('https://app.example.com');
});

test('names a missing setting', () => {
  expect(() => parseServerConfig({ ...environment, SMTP_URL: undefined })).toThrow(
    'SMTP_URL must be an smtp://',
  );
});

test('rejects a local address for links sent to customers', () => {
  expect(() => parseServerConfig({ ...environment, PUBLIC_URL: 'https://localhost:5001' })).toThrow(
    'PUBLIC_URL must be a public',
  );
});
