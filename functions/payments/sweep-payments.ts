import { queryDueLedgers, queryJobsNeedingSettlement } from '@/domain/payments/queries';
import type { ServerContext } from '../core/context';
import { generatePages } from '../core/database';
import { settleJobPayment } from './settle-job-payment';

const MAX_PARALLEL_SHOPS = 10;

async function settleJobs(
  context: ServerContext,
  dueItems: { id: string; shopId: string }[],
): Promise<void> {
  const shopIds = [...new Set(dueItems.map(({ shopId }) => shopId))];

  // One shop's jobs go in turn, because they share its receipt counter.
  async function settleRemainingShops(): Promise<void> {
    for (let shopId = shopIds.shift(); shopId; shopId = shopIds.shift()) {
      const jobIds = new Set(dueItems.filter((item) => item.shopId === shopId).map(({ id }) => id));
      for (const jobId of jobIds) await settleJobPayment(context, jobId);
    }
  }
  await Promise.all(Array.from({ length: MAX_PARALLEL_SHOPS }, settleRemainingShops));
}

/** Renews holds, resolves attempts in doubt, and finishes any settlement that was interrupted. */
export async function sweepPayments(context: ServerContext): Promise<void> {
  const { db, getNow } = context;
  for await (const jobs of generatePages(db, queryJobsNeedingSettlement())) {
    await settleJobs(context, jobs);
  }
  for await (const ledgers of generatePages(db, queryDueLedgers(getNow()))) {
    await settleJobs(context, ledgers);
  }
}
