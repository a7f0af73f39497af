import type { ParseKeys } from 'i18next';
import { DomainError } from '@/domain/common/domain-error';
import { i18n } from './i18n';

export function describeError(error: unknown): string {
  const fallback = i18n.t('common.errors.unexpected');
  if (!(error instanceof DomainError)) return fallback;
  return i18n.t(error.code as ParseKeys, { ...error.params, defaultValue: fallback });
}
