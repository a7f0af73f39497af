import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Creates a document ID or an idempotency key. Hermes has no global `crypto` for uuid to use. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
