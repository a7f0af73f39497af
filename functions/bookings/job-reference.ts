import type { ServerContext } from '../core/context';
import { hashWithSecret } from '../core/hash';

const REFERENCE_LENGTH = 6;

export function createJobReference(context: ServerContext, jobId: string): string {
  return hashWithSecret(context, jobId).slice(0, REFERENCE_LENGTH).toUpperCase();
}
