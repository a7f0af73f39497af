import { describe, expect, test } from 'vitest';

/**
 * The tests that every SmsSender must pass. `getHarness` returns the `sender`, a `failingSender`
 * whose service refuses every message, and `readInbox(number)`.
 */
export function describeSmsSenderContract(name, getHarness) {
  async function sendAndRead(to, text) {
    const { sender, readInbox } = getHarness();
    await sender.sendSms({ to, text });
    return readInbox(to);
  }

  describe(`SmsSender contract: ${name}`, () => {
    test('has delivered exactly one copy when sendSms resolves', async () => {
      expect(await sendAndRead('+15125550101', 'Text')).toMatchObject([{ text: 'Text' }]);
    });

    test('preserves text outside the GSM alphabet', async () => {
      const text = 'żółć lốp xe шины إطارات 轮胎 타이어 🚗';
      expect(await sendAndRead('+15125550102', text)).toMatchObject([{ text }]);
    });

    test('delivers a text longer than one segment whole', async () => {
      const text = `${'word '.repeat(60)}\nhttps://app.example.com/bookings/1`;
      expect(await sendAndRead('+15125550103', text)).toMatchObject([{ text }]);
    });

    test('rejects when the service refuses the message', async () => {
      const message = { to: '+15125550104', text: 'Text' };
      await expect(getHarness().failingSender.sendSms(message)).rejects.toThrow();
    });
  });
}
