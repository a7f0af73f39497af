import type { QuerySpec } from '../common/collections';
import { getExtraQuotesPath, MAX_EXTRA_QUOTES, type ExtraQuote } from './extra-quote';

export function queryExtraQuotes(jobId: string): QuerySpec<ExtraQuote> {
  return {
    path: getExtraQuotesPath(jobId),
    orderBy: [['createdAt', 'desc']],
    limit: MAX_EXTRA_QUOTES,
  };
}
