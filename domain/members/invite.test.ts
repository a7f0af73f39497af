import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeInviteCode, formatInviteCode, getInviteLink, inviteCodeSchema } from './invite';

test('any code reads back from its printed form and from a message with its link', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 8 }), (bytes) => {
      const code = encodeInviteCode(bytes);
      expect(inviteCodeSchema.parse(formatInviteCode(code))).toBe(code);
      expect(
        inviteCodeSchema.parse(`Join us: ${getInviteLink('https://app.example.com', code)}.`),
      ).toBe(code);
    }),
  );
});

test.each(['k7m0 x1q9', ' K7MO–XIQ9 ', 'k7moxlq9', 'Ｋ７Ｍ０Ｘ１Ｑ９'])(
  'reads %j as typed',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7M0X1Q9');
  },
);

test.each(['', 'K7M0-X1Q', 'K7M0-X1Q99', 'https://example.com/menu'])('rejects %j', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});
