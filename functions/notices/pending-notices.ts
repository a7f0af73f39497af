import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { draftNotices } from '@/domain/notices/draft-notices';
import type { NoticeEvent } from '@/domain/notices/notice-event';
import { PENDING_NOTICES_PATH, type PendingNotices } from '@/domain/notices/pending-notices';
import { queryPendingNotices } from '@/domain/notices/queries';
import type { ServerContext } from '../core/context';
import { getReference } from '../core/database';
import { logFailure } from '../core/log';
import { SWEEP_DELAY_MS, sweepItems } from '../core/sweep-task';
import { sendNewDeliveries, sendQueuedDeliveries } from '../messaging/delivery-queue';
import { storeNotices } from './store-notices';

type AddNotice = (event: NoticeEvent) => void;

export function createPendingNotices(
  { db, getNow, uid }: Pick<ServerContext, 'db' | 'getNow'> & { uid?: string },
  transaction: Transaction,
  events: NoticeEvent[],
): PendingNotices {
  const drafts = events.flatMap(draftNotices);
  const pending = { id: randomUUID(), drafts, callerId: uid ?? null, at: getNow() };
  transaction.create(getReference(db, PENDING_NOTICES_PATH, pending.id), pending);
  return pending;
}

async function sendNotices(context: ServerContext, pending: PendingNotices): Promise<void> {
  try {
    await sendNewDeliveries(context, await storeNotices(context, pending));
  } catch (error) {
    logFailure(`Notice ${pending.drafts[0]?.kind}`, error);
  }
}

/**
 * Runs a transaction, and then tells everyone concerned about the events given to `addNotice`.
 * The events commit with the transaction, so the sweep sends any that a crash interrupts.
 */
export async function runTransactionWithNotices<Result>(
  context: ServerContext,
  update: (transaction: Transaction, addNotice: AddNotice) => Promise<Result>,
): Promise<Result> {
  const commit = await context.db.runTransaction(async (transaction) => {
    const events: NoticeEvent[] = [];
    const result = await update(transaction, (event) => events.push(event));
    const pending = events.length > 0 ? createPendingNotices(context, transaction, events) : null;
    return { result, pending };
  });
  if (commit.pending) await sendNotices(context, commit.pending);
  return commit.result;
}

async function storeIfAbandoned(context: ServerContext, pending: PendingNotices): Promise<void> {
  if (context.getNow() - pending.at >= SWEEP_DELAY_MS) await storeNotices(context, pending);
}

export async function sendMissedNotices(context: ServerContext): Promise<void> {
  await sweepItems(context, queryPendingNotices(), storeIfAbandoned);
  await sendQueuedDeliveries(context);
}
