import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { normalizeDigits } from '../common/normalize-digits';

const MAX_CONTACT_LENGTH = 254;

export interface Contact {
  channel: 'email' | 'phone';
  /** A lower-case email address or an E.164 number. */
  address: string;
}

function parseEmail(text: string): Contact | null {
  // Address books copy "Name <address>", and links copy "mailto:address".
  const address = (/<([^<>]*)>/.exec(text)?.[1] ?? text)
    .toLowerCase()
    .replace(/^mailto:|[.,;]$/g, '')
    .replace(/ ?@ ?/, '@');
  return z.email().safeParse(address).success ? { channel: 'email', address } : null;
}

function parsePhone(text: string): Contact | null {
  const phone = parsePhoneNumberFromString(text, 'US');
  return phone?.isValid() ? { channel: 'phone', address: phone.number } : null;
}

export function parseContact(input: string): Contact | null {
  const text = normalizeDigits(input)
    .replace(/\p{Cf}/gu, '')
    .trim();
  return text.includes('@') ? parseEmail(text) : parsePhone(text);
}

export const contactSchema = z
  .string()
  .max(MAX_CONTACT_LENGTH)
  .transform((input, context): Contact => {
    const contact = parseContact(input);
    if (!contact) context.addIssue({ code: 'custom', message: 'validation.contactInvalid' });
    return contact ?? z.NEVER;
  });

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
}
