/** The translation key of the message that the user sees, such as `account.errors.wrongCode`. */
export type ErrorCode = `${string}.errors.${string}`;
export type ErrorParams = Record<string, string | number>;

/** An expected failure that the user can understand and act on. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(code);
    this.name = 'DomainError';
    this.code = code;
    this.params = params;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is DomainError {
  return error instanceof DomainError && error.code === code;
}
