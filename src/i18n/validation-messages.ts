import type { ParseKeys } from 'i18next';
import type { z } from 'zod';
import { i18n } from './i18n';

/** Describes a zod issue whose schema has no message of its own. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.atMost', {
      limit,
    });
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return i18n.t('validation.atLeast', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'too_small' && issue.origin === 'array') return i18n.t('validation.chooseOne');
  const isEmpty = issue.input === '' || issue.input === null || issue.input === undefined;
  return i18n.t(isEmpty ? 'validation.required' : 'validation.invalid');
}

/** A schema's own message is a translation key; `describeIssue`'s is already translated. */
export function translateFieldError(message: string | undefined): string | undefined {
  return message && i18n.t(message as ParseKeys, { defaultValue: message });
}
