import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

function buildMail(overrides = {}) {
  return { to: `${randomUUID()}@example.com`, subject: 'Subject', text: 'Text', ...overrides };
}

/**
 * The tests that every MailSender must pass. `getHarness` returns the `sender`, a `failingSender`
 * whose service refuses every message, and `readInbox(address)`.
 */
export function describeMailSenderContract(name, getHarness) {
  async function sendAndRead(mail) {
    const { sender, readInbox } = getHarness();
    await sender.sendMail(mail);
    return readInbox(mail.to);
  }

  describe(`MailSender contract: ${name}`, () => {
    test('has delivered exactly one copy when sendMail resolves', async () => {
      const mail = buildMail();
      expect(await sendAndRead(mail)).toMatchObject([{ subject: mail.subject, text: mail.text }]);
    });

    test('preserves the scripts of all supported languages', async () => {
      const text = 'Größe żółć lốp xe шины إطارات 轮胎 타이어 🚗';
      const [received] = await sendAndRead(buildMail({ subject: text, text }));
      expect(received).toMatchObject({ subject: text, text });
    });

    test('preserves line breaks, a lone dot and a long link', async () => {
      const text = `First\n.\n\nhttps://app.example.com/chat/${'a'.repeat(200)}`;
      const [received] = await sendAndRead(buildMail({ text }));
      expect(received.text).toBe(text);
    });

    test('delivers the HTML part beside the text', async () => {
      const [received] = await sendAndRead(buildMail({ html: '<p>Text</p>' }));
      expect(received).toMatchObject({ text: 'Text', html: '<p>Text</p>' });
    });

    test('adds no recipient for a header line in the subject', async () => {
      await sendAndRead(buildMail({ subject: 'Subject\r\nBcc: other@example.com' }));
      expect(await getHarness().readInbox('other@example.com')).toEqual([]);
    });

    test('rejects when the service refuses the message', async () => {
      await expect(getHarness().failingSender.sendMail(buildMail())).rejects.toThrow();
    });
  });
}
