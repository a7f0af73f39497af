import { beforeAll, expect, test } from 'vitest';
import { renderInboxPage } from '@/dev/functions/inbox';
import { describeMailSenderContract } from '../contracts/mail-sender';
import { describeSmsSenderContract } from '../contracts/sms-sender';
import { createTestServer } from '../support/server';

const server = createTestServer();
const disconnectedServer = createTestServer();

beforeAll(() => disconnectedServer.context.db.terminate());

function getHarness(service) {
  return {
    sender: server.context[service],
    failingSender: disconnectedServer.context[service],
    readInbox: server.readInbox,
  };
}

describeMailSenderContract('dev inbox', () => getHarness('mail'));
describeSmsSenderContract('dev inbox', () => getHarness('sms'));

test('the inbox page shows markup in a message as text', () => {
  const markup = '<script>alert(1)</script>';
  const html = renderInboxPage([{ to: markup, subject: markup, text: markup, sentAt: 0 }]);
  expect(html).not.toContain('<script>');
});
