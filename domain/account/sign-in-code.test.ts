import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCode, checkCode, codeSchema, MAX_CODE_ATTEMPTS } from './sign-in-code';

test.each(['123 456', '123-456', ' 123456 ', '١٢٣٤٥٦'])('reads the code %j', (input) => {
  expect(codeSchema.parse(input)).toBe('123456');
});

test('a code is accepted only within 10 minutes and 5 attempts', () => {
  fc.assert(
    fc.property(fc.nat(8), fc.nat(20 * 60_000), (failureCount, elapsedMs) => {
      let codes = addCode([], 'correct', 0);
      for (let index = 0; index < failureCount; index += 1) {
        codes = checkCode(codes, 'incorrect', 0).remainingCodes;
      }
      const isAccepted = checkCode(codes, 'correct', elapsedMs).errorCode === null;
      expect(isAccepted).toBe(failureCount < MAX_CODE_ATTEMPTS && elapsedMs < 10 * 60_000);
    }),
  );
});
