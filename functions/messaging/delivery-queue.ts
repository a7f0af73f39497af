import { setTimeout } from 'node:timers/promises';
import { PROFILES_PATH, type Profile } from '@/domain/account/profile';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import {
  QUEUED_DELIVERIES_PATH,
  type Delivery,
  type NoticeChannel,
} from '@/domain/notices/delivery';
import { queryQueuedDeliveries } from '@/domain/notices/queries';
import type { ServerContext } from '../core/context';
import { findDocument, generatePages, getReference } from '../core/database';
import { logFailure } from '../core/log';
import { SWEEP_DELAY_MS } from '../core/sweep-task';
import { deliverNotice } from '../notices/deliver-notice';
import { mailReceipt } from '../receipts/mail-receipt';

const MAX_PARALLEL_DELIVERIES = 30;
const CALL_DELIVERY_TIMEOUT_MS = 2 * SECOND_MS;
const SWEEP_DELIVERY_TIMEOUT_MS = MINUTE_MS;
const MAX_DELIVERY_AGE_MS = 2 * HOUR_MS;

/** Returns the channels that failed. */
async function sendByEachChannel(
  context: ServerContext,
  profile: Profile,
  delivery: Delivery,
): Promise<NoticeChannel[]> {
  const attempts = delivery.channels.map(async (channel) => {
    try {
      if ('notice' in delivery) await deliverNotice(context, profile, delivery.notice, channel);
      else await mailReceipt(context, profile, delivery.receiptJobId);
      return [];
    } catch (error) {
      logFailure(`Delivery by ${channel}`, error);
      return [channel];
    }
  });
  return (await Promise.all(attempts)).flat();
}

/** Dequeues `delivery` only after sending it, so a crash can repeat a message but not lose one. */
async function sendDelivery(context: ServerContext, delivery: Delivery): Promise<void> {
  const { db, getNow } = context;
  const isStale = getNow() - delivery.queuedAt >= MAX_DELIVERY_AGE_MS;
  const profile = await findDocument(getReference(db, PROFILES_PATH, delivery.uid));
  const failedChannels =
    profile && !isStale ? await sendByEachChannel(context, profile, delivery) : [];
  const reference = getReference(db, QUEUED_DELIVERIES_PATH, delivery.id);
  if (failedChannels.length > 0) await reference.update({ channels: failedChannels });
  else await reference.delete();
}

/** Resolves when all are sent or after `timeoutMs`, which cancels none. It never throws. */
async function sendInParallel(
  context: ServerContext,
  deliveries: Delivery[],
  timeoutMs: number,
): Promise<void> {
  const attempts = deliveries.map((delivery) =>
    sendDelivery(context, delivery).catch((error: unknown) => logFailure('Delivery', error)),
  );
  await Promise.race([Promise.all(attempts), setTimeout(timeoutMs, null, { ref: false })]);
}

/** Sends the first of the `deliveries` that a call has queued, and leaves the rest to the sweep. */
export function sendNewDeliveries(context: ServerContext, deliveries: Delivery[]): Promise<void> {
  return sendInParallel(
    context,
    deliveries.slice(0, MAX_PARALLEL_DELIVERIES),
    CALL_DELIVERY_TIMEOUT_MS,
  );
}

export async function sendQueuedDeliveries(context: ServerContext): Promise<void> {
  const { db, getNow } = context;
  const deadline = getNow() + SWEEP_DELIVERY_TIMEOUT_MS;
  for await (const page of generatePages(db, queryQueuedDeliveries(MAX_PARALLEL_DELIVERIES))) {
    const deliveries = page.filter(({ queuedAt }) => getNow() - queuedAt >= SWEEP_DELAY_MS);
    await sendInParallel(context, deliveries, SWEEP_DELIVERY_TIMEOUT_MS);
    if (getNow() >= deadline) return;
  }
}
