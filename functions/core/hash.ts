import { createHmac } from 'node:crypto';
import type { ServerServices } from './context';

/** 128 bits in hexadecimal. */
const DERIVED_ID_LENGTH = 32;

/** A keyed hash, so that a copy of the database cannot be searched for short codes. */
export function hashWithSecret({ hashSecret }: ServerServices, text: string): string {
  return createHmac('sha256', hashSecret).update(text).digest('hex');
}

/** Returns an ID that is the same for a repeated call, and that no caller can guess or choose. */
export function deriveId(services: ServerServices, ...parts: string[]): string {
  return hashWithSecret(services, parts.join(':')).slice(0, DERIVED_ID_LENGTH);
}
