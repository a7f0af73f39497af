import { z } from 'zod';
import type { ErrorCode } from '../common/domain-error';
import { CODE_LIFETIME_MIN } from '../common/limits';
import { normalizeDigits } from '../common/normalize-digits';
import { MINUTE_MS, type Instant } from '../common/time';

export const CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPTS = 5;

export const codeSchema = z
  .string()
  .max(40)
  .transform((input) => normalizeDigits(input).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'validation.codeInvalid'));

export interface IssuedCode {
  hash: string;
  expiresAt: Instant;
  failedAttempts: number;
}

interface CodeCheck {
  errorCode: ErrorCode | null;
  remainingCodes: IssuedCode[];
}

function isUsable(code: IssuedCode, now: Instant): boolean {
  return code.expiresAt > now && code.failedAttempts < MAX_CODE_ATTEMPTS;
}

/** Earlier codes stay valid, since their message may still be in transit. */
export function addCode(codes: IssuedCode[], hash: string, now: Instant): IssuedCode[] {
  const issuedCode = { hash, expiresAt: now + CODE_LIFETIME_MIN * MINUTE_MS, failedAttempts: 0 };
  return [...codes.filter((code) => isUsable(code, now)), issuedCode];
}

/** A match consumes every code of the address; a mismatch counts against each of them. */
export function checkCode(codes: IssuedCode[], hash: string, now: Instant): CodeCheck {
  const usableCodes = codes.filter((code) => isUsable(code, now));
  if (usableCodes.length === 0)
    return { errorCode: 'account.errors.codeExpired', remainingCodes: [] };
  if (usableCodes.some((code) => code.hash === hash))
    return { errorCode: null, remainingCodes: [] };
  return {
    errorCode: 'account.errors.codeWrong',
    remainingCodes: usableCodes.map((code) => ({
      ...code,
      failedAttempts: code.failedAttempts + 1,
    })),
  };
}
