import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parseContact } from './contact';

test.each([
  ' Pat@Example.COM ',
  'Pat Lee <pat@example.com>',
  'mailto:pat@example.com',
  'pat @ example.com',
  'pat@example.com.',
  'ｐａｔ＠example.com',
])('reads the email address in %j', (input) => {
  expect(parseContact(input)).toEqual({ channel: 'email', address: 'pat@example.com' });
});

test.each([
  '5125550142',
  '(512) 555-0142',
  '1-512-555-0142',
  '+1 512.555.0142',
  '٥١٢٥٥٥٠١٤٢',
  '\u202a+1 (512) 555‑0142\u202c',
])('reads the phone number in %j', (input) => {
  expect(parseContact(input)).toEqual({ channel: 'phone', address: '+15125550142' });
});

test.each([
  '',
  'pat',
  'pat@example',
  '555-0142',
  'a@example.com\r\nBcc: b@example.com',
  'pat lee@example.com',
])('rejects %j', (input) => {
  expect(parseContact(input)).toBeNull();
});

test('parsing a parsed address changes nothing', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z][A-Za-z0-9]{0,12}@[A-Za-z]{1,9}\.com$/), (input) => {
      const contact = parseContact(input);
      expect(parseContact(contact.address)).toEqual(contact);
    }),
  );
});

test('formats a US number in national form', () => {
  expect(formatPhone('+15125550142')).toBe('(512) 555-0142');
});
