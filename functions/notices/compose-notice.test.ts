import { expect, test } from 'vitest';
import { LANGUAGES } from '@/domain/common/languages';
import { TARGET_BY_NOTICE_KIND } from '@/domain/notices/notice';
import { composeNotice } from './compose-notice';

const APP_URL = 'https://app.example.com';
const VALUES = {
  name: 'Dana',
  text: 'Hi',
  category: 'brakes',
  zip: '78745',
  reference: 'AB12CD',
  amountCents: 21_500,
  rating: 4,
  slotStart: Date.UTC(2027, 1, 1, 15),
  timeZone: 'America/Chicago',
};

function composeKind(kind, { language = 'en', ...values } = {}) {
  const notice = { kind, targetId: 'target', shopId: null, values: { ...VALUES, ...values } };
  return composeNotice(notice, language, APP_URL);
}

test.each(LANGUAGES)('every kind has complete text with a link in %s', (language) => {
  for (const kind of Object.keys(TARGET_BY_NOTICE_KIND)) {
    const { subject, mailText, smsText } = composeKind(kind, { language });
    expect(subject + mailText + smsText).not.toMatch(/notices\.|\{\{|undefined/);
    expect(mailText).toContain(APP_URL);
    expect(smsText).toContain(APP_URL);
  }
});

test("a slot is given in the job's time zone and the reader's language", () => {
  expect(composeKind('reminder', { language: 'de' }).mailText).toMatch(/Mo\., 1\. Feb\.,? 0?9:00/);
});

test('a name cannot break or reorder the subject line', () => {
  const { subject } = composeKind('message', { name: 'Dana\r\nBcc: other@example.com\u202e' });
  expect(subject).toBe('Message from Dana Bcc: other@example.com');
});

test.each(['<b>bold</b> & more', '{{link}} {{name}}', '$t(account.codeSubject)', "$& $` $'"])(
  'the message %s stays text',
  (text) => {
    const { mailText, smsText } = composeKind('message', { text });
    expect(mailText).toContain(`“${text}”`);
    expect(smsText).toContain(`“${text}”`);
    expect(mailText).toContain(`Open in Lugline: ${APP_URL}/chat/target`);
  },
);
