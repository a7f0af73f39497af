import type { QuerySpec } from '../common/collections';
import type { LocalDate } from '../common/local-date';
import {
  getTakingsDaysPath,
  getTakingsEntriesPath,
  getUnpaidJobsPath,
  MAX_EXPORT_ROWS,
  type TakingsDay,
  type TakingsEntry,
  type TakingsLine,
} from './takings';

const MAX_DAYS = 400;
const UNPAID_PAGE_SIZE = 100;

export function queryTakingsDays(
  shopId: string,
  from: LocalDate,
  to: LocalDate,
): QuerySpec<TakingsDay> {
  return {
    path: getTakingsDaysPath(shopId),
    where: [
      ['id', '>=', from],
      ['id', '<=', to],
    ],
    limit: MAX_DAYS,
  };
}

/** Asks for one row more than the limit, so that a cut-off export is noticed. */
export function queryTakingsEntries(
  shopId: string,
  from: LocalDate,
  to: LocalDate,
): QuerySpec<TakingsEntry> {
  return {
    path: getTakingsEntriesPath(shopId),
    where: [
      ['date', '>=', from],
      ['date', '<=', to],
    ],
    limit: MAX_EXPORT_ROWS + 1,
  };
}

export function queryUnpaidJobs(shopId: string): QuerySpec<TakingsLine> {
  return { path: getUnpaidJobsPath(shopId), orderBy: [['at', 'desc']], limit: UNPAID_PAGE_SIZE };
}
