import { z } from 'zod';

import { normalizeDigits } from '@/domain/common/normalize-digits';

/** `four-digits` is either a typo or a ZIP whose leading zero a spreadsheet dropped. */
export type ZipProblem = 'invalid' | 'four-digits';
type ZipResult = { zip: string } | { problem: ZipProblem };

const ZIP_WITH_OPTIONAL_PLUS_FOUR = /^(\d{5})(?: ?[+-]? ?\d{4})?$/;

/** Reads a ZIP or ZIP+4 as its five digits. Whether it exists is for the ZIP table to say. */
export function parseZip(text: string): ZipResult {
  const normalized = normalizeDigits(text).trim();
  const zip = ZIP_WITH_OPTIONAL_PLUS_FOUR.exec(normalized)?.[1];
  if (zip) return { zip };
  return { problem: /^\d{4}(?:-\d{4})?$/.test(normalized) ? 'four-digits' : 'invalid' };
}

/** Typed text in, five digits out. */
export const zipSchema = z.string().transform((text, context): string => {
  const result = parseZip(text);
  if ('zip' in result) return result.zip;
  context.addIssue({ code: 'custom', message: 'validation.zipInvalid' });
  return z.NEVER;
});
