import { z } from 'zod';
import type { CollectionPath } from '../common/collections';
import { normalizeDigits } from '../common/normalize-digits';
import { DAY_MS, type Instant } from '../common/time';

export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const MAX_OPEN_INVITES = 25;

/** Crockford's base 32, which has no letter that looks like a digit. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/join\/([\w-]+)/i;
const MAX_PASTED_LENGTH = 1000;

export interface Invite {
  /** The keyed hash of the code. */
  id: string;
  shopId: string;
  creatorId: string;
  /** The code's last two characters, by which an admin tells open invites apart. */
  codeEnding: string;
  /** Set to 0 when the invite is used or withdrawn. */
  expiresAt: Instant;
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

export const INVITES_PATH: CollectionPath<Invite> = 'invites';

export function encodeInviteCode(randomBytes: Uint8Array): string {
  return Array.from(
    randomBytes.subarray(0, CODE_LENGTH),
    (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  ).join('');
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function getInviteLink(appUrl: string, code: string): string {
  return `${appUrl}/join/${formatInviteCode(code)}`;
}

/** A code in any letter case and spacing, or any text with its link, in; the bare code out. */
export const inviteCodeSchema = z
  .string()
  .max(MAX_PASTED_LENGTH)
  .transform((text) =>
    normalizeDigits(CODE_IN_LINK.exec(text)?.[1] ?? text)
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .pipe(z.string().regex(CODE_PATTERN, 'office.join.codeInvalid'));
