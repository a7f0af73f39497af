import { NIL as NIL_NAMESPACE, v5 as createNameBasedUuid } from 'uuid';

const HASH_LENGTH = 16;

/** Returns 16 hex digits, the same on every platform. UUID v5 gives a synchronous SHA-1 on Hermes. */
export function hashText(text: string): string {
  return createNameBasedUuid(text, NIL_NAMESPACE).replace(/-/g, '').slice(0, HASH_LENGTH);
}
