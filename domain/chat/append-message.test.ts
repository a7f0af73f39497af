import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';
import { appendMessage } from './append-message';

const NOW = Date.UTC(2027, 1, 1, 15);
const THREAD = { id: 'job', customerId: 'customer', shopId: 'shop', requestId: null, jobId: 'job' };

function buildMessage(overrides) {
  return {
    id: 'message',
    senderId: 'customer',
    memberName: '',
    body: 'Hi',
    at: NOW,
    sentAt: NOW,
    ...overrides,
  };
}

test('a message that waited offline keeps its age, even from a wrong clock', () => {
  const sentAt = NOW + DAY_MS;
  const { message } = appendMessage(THREAD, buildMessage({ at: sentAt - HOUR_MS, sentAt }), NOW);
  expect(message.at).toBe(NOW - HOUR_MS);
});

test('a message is never dated before the one above it', () => {
  const { thread } = appendMessage(THREAD, buildMessage(), NOW);
  const { message } = appendMessage(thread, buildMessage({ at: NOW - HOUR_MS }), NOW + MINUTE_MS);
  expect(message).toMatchObject({ at: NOW, sequence: 2 });
});

test("one side's recent mail does not suppress the other side's", () => {
  const { thread } = appendMessage(THREAD, buildMessage(), NOW);
  expect(appendMessage(thread, buildMessage({ senderId: 'fitter' }), NOW).shouldMail).toBe(true);
});

test('a phone number that straddles the end of the preview is masked whole', () => {
  const body = `${'word '.repeat(22)}512-555-0199 any time after five in the evening`;
  const { thread } = appendMessage({ ...THREAD, jobId: null }, buildMessage({ body }), NOW);
  expect(thread.lastMessage.excerpt).not.toMatch(/\d/);
});

test('an unmasked message cannot reverse its own text', () => {
  const { message } = appendMessage(THREAD, buildMessage({ body: 'Pay \u202e005$' }), NOW);
  expect(message.body).toBe('Pay 005$');
});
