import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSmtpSender } from '@/functions/messaging/smtp-sender';
import { describeMailSenderContract } from '../contracts/mail-sender';

const SENDER_ADDRESS = 'no-reply@example.com';

const servers = [];
const receivedMails = [];
let harness;

async function storeMail(stream, { envelope }, callback) {
  const { from, subject, text, html } = await simpleParser(stream);
  for (const { address } of envelope.rcptTo) {
    // SMTP ends a message with a line break of its own.
    receivedMails.push({ to: address, from: from.text, subject, text: text.trimEnd(), html });
  }
  callback();
}

async function startSender(handlers) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  servers.push(server);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const transport = createTransport(`smtp://127.0.0.1:${server.server.address().port}`);
  return createSmtpSender(transport, SENDER_ADDRESS);
}

beforeAll(async () => {
  harness = {
    sender: await startSender({ onData: storeMail }),
    failingSender: await startSender({
      onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unavailable')),
    }),
    readInbox: (address) => receivedMails.filter(({ to }) => to === address),
  };
});

afterAll(() =>
  Promise.all(servers.map((server) => new Promise((resolve) => server.close(resolve)))),
);

describeMailSenderContract('SMTP', () => harness);

test('mail comes from the configured address', async () => {
  await harness.sender.sendMail({ to: 'dana@example.com', subject: 'Subject', text: 'Text' });
  expect(harness.readInbox('dana@example.com')).toMatchObject([{ from: SENDER_ADDRESS }]);
});
