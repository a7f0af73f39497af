import { createHmac } from 'node:crypto';
import type { ServerServices } from './context';

/** A keyed hash, so that a copy of the database cannot be searched for short codes. */
export function hashWithSecret({ hashSecret }: ServerServices, text: string): string {
  return createHmac('sha256', hashSecret).update(text).digest('hex');
}
