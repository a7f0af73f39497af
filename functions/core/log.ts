import { error as writeErrorLog } from 'firebase-functions/logger';
import { redactText } from '@/domain/common/redact-text';

/** Logs an unexpected failure. Adapters quote recipients in their errors, so the text is redacted. */
export function logFailure(operation: string, error: unknown): void {
  const detail = error instanceof Error ? (error.stack ?? error.message) : String(error);
  writeErrorLog(`${operation} failed: ${redactText(detail)}`);
}
