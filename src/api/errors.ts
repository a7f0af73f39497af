import { FirebaseError } from 'firebase/app';
import type { FunctionsError } from 'firebase/functions';
import { DomainError, type ErrorCode, type ErrorParams } from '@/domain/common/domain-error';

export const UNREACHABLE_CODE: ErrorCode = 'common.errors.unreachable';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': UNREACHABLE_CODE,
  // The Functions SDK reports a failed request as "internal"; the server's own faults are "unknown".
  'functions/internal': UNREACHABLE_CODE,
  'functions/deadline-exceeded': UNREACHABLE_CODE,
  'functions/unavailable': UNREACHABLE_CODE,
  'functions/unauthenticated': 'common.errors.signedOut',
  unavailable: UNREACHABLE_CODE,
  'not-found': 'common.errors.notFound',
  'permission-denied': 'common.errors.forbidden',
};

/** Converts a known Firebase failure to a DomainError, and returns any other error unchanged. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  if (error.code === 'functions/failed-precondition') {
    const { code, params } = (error as FunctionsError).details as {
      code: ErrorCode;
      params: ErrorParams;
    };
    return new DomainError(code, params);
  }
  const code = ERROR_CODE_BY_FIREBASE_CODE[error.code];
  return code ? new DomainError(code) : error;
}
