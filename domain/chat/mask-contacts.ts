import { getFirstName } from '@/domain/account/profile';
import { normalizeDigits } from '@/domain/common/normalize-digits';

import { removeDirectionOverrides } from './direction-overrides';
import { findEmails } from './find-emails';
import { findPhones } from './find-phones';
import { findPrivateDetails, type PrivateDetails } from './find-private-details';
import type { TextSpan } from './text-span';

export const CONTACT_MASK = '•••';

interface NormalizedText {
  text: string;
  /** For each offset in `text`, the span of the original character that produced it. */
  sourceSpans: TextSpan[];
}

const CHARACTER_WITH_MARKS = /[^][\u0300-\u036f\ufe0f\u20e3]*/gu;
const KEYCAP_MARK = /[\ufe0f\u20e3]/g;

/** Normalizes one character at a time, as NFKC and lower-casing can change a text's length. */
function normalizeWithOffsets(original: string): NormalizedText {
  let text = '';
  const sourceSpans: TextSpan[] = [];
  for (const match of original.matchAll(CHARACTER_WITH_MARKS)) {
    text += normalizeDigits(match[0]).replace(KEYCAP_MARK, '').toLowerCase();
    const span = { start: match.index, end: match.index + match[0].length };
    while (sourceSpans.length < text.length) sourceSpans.push(span);
  }
  return { text, sourceSpans };
}

/** Returns spans of the original text, in order. They may overlap. */
function findContacts(original: string, details: PrivateDetails): TextSpan[] {
  const { text, sourceSpans } = normalizeWithOffsets(original);
  return [...findEmails(text), ...findPhones(text), ...findPrivateDetails(text, details)]
    .map(({ start, end }) => ({
      start: sourceSpans[start]?.start ?? 0,
      end: sourceSpans[end - 1]?.end ?? original.length,
    }))
    .sort((a, b) => a.start - b.start);
}

/** Replaces phones, emails and `details` with `CONTACT_MASK`, and drops direction overrides. */
export function maskContacts(
  input: string,
  details: PrivateDetails = { plate: '', streets: [] },
): string {
  const text = removeDirectionOverrides(input);
  let masked = '';
  let offset = 0;
  for (const { start, end } of findContacts(text, details)) {
    if (start >= offset) masked += text.slice(offset, start) + CONTACT_MASK;
    offset = Math.max(offset, end);
  }
  return masked + text.slice(offset);
}

/** A name is free text too, so it can hold a phone number or an email address. */
export function getMaskedFirstName(fullName: string): string {
  return getFirstName(maskContacts(fullName));
}
