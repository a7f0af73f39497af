import { DomainError } from '@/domain/common/domain-error';
import { exportTakingsCsv } from '@/domain/takings/export-csv';
import { queryTakingsEntries } from '@/domain/takings/queries';
import { MAX_EXPORT_ROWS } from '@/domain/takings/takings';
import type { MemberContext } from '../core/context';
import { runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';

export async function exportTakings(
  { db, shopId }: MemberContext,
  { from, to }: HandlerInput<'exportTakings'>,
): Promise<HandlerOutput<'exportTakings'>> {
  const entries = await runQuery(db, queryTakingsEntries(shopId, from, to));
  if (entries.length > MAX_EXPORT_ROWS) {
    throw new DomainError('payments.errors.exportTooLarge', { limit: MAX_EXPORT_ROWS });
  }
  return { csv: exportTakingsCsv(entries) };
}
