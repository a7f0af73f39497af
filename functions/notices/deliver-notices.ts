import { PROFILES_PATH, type Profile } from '@/domain/account/profile';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import {
  QUEUED_DELIVERIES_PATH,
  type Delivery,
  type NoticeChannel,
} from '@/domain/notices/delivery';
import { isNoticeCurrent, type Notice } from '@/domain/notices/notice';
import { queryQueuedDeliveries } from '@/domain/notices/queries';
import type { ServerContext } from '../core/context';
import { findDocuments, getReference, runQuery } from '../core/database';
import { logFailure } from '../core/log';
import { composeNotice } from './compose-notice';

const MAX_PARALLEL_DELIVERIES = 30;
const CALL_DELIVERY_TIMEOUT_MS = 2 * SECOND_MS;
const SWEEP_DELIVERY_TIMEOUT_MS = MINUTE_MS;
const MAX_DELIVERY_AGE_MS = 2 * HOUR_MS;

async function sendByChannel(
  { mail, sms, appUrl }: ServerContext,
  profile: Profile,
  notice: Notice,
  channel: NoticeChannel,
): Promise<void> {
  if (!profile.noticeChannels[channel]) return;
  const { subject, mailText, smsText } = composeNotice(notice, profile.locale, appUrl);
  if (channel === 'email' && profile.email) {
    await mail.sendMail({ to: profile.email, subject, text: mailText });
  }
  if (channel === 'sms' && profile.phone) await sms?.sendSms({ to: profile.phone, text: smsText });
}

export async function queueDeliveries(
  { db, getNow }: Pick<ServerContext, 'db' | 'getNow'>,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const batch = db.batch();
  for (const delivery of deliveries) {
    const id = [delivery.uid, delivery.notice.id, ...delivery.channels].join('-');
    batch.set(getReference(db, QUEUED_DELIVERIES_PATH, id), {
      ...delivery,
      id,
      queuedAt: getNow(),
    });
  }
  await batch.commit();
}

/** Sends in parallel, and queues each channel that fails for the next sweep. */
async function attemptDeliveries(context: ServerContext, deliveries: Delivery[]): Promise<void> {
  const profiles = await findDocuments(
    deliveries.map(({ uid }) => getReference(context.db, PROFILES_PATH, uid)),
  );
  const attempts = deliveries.flatMap((delivery, index) => {
    const profile = profiles[index];
    if (!profile || !isNoticeCurrent(delivery.notice, profile.shopId)) return [];
    return delivery.channels.map((channel) =>
      sendByChannel(context, profile, delivery.notice, channel).catch((error: unknown) => {
        logFailure(`Notice delivery by ${channel}`, error);
        return queueDeliveries(context, [{ ...delivery, channels: [channel] }]);
      }),
    );
  });
  await Promise.all(attempts);
}

/** Resolves when `work` settles or after `timeoutMs`. The work itself is not cancelled. */
function waitWithTimeout(work: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void work
      .catch((error: unknown) => logFailure('Notice delivery', error))
      .then(() => {
        clearTimeout(timer);
        resolve();
      });
  });
}

/** Sends the first deliveries now and leaves the rest of a large fan-out to the sweep. */
export async function deliverNotices(
  context: ServerContext,
  deliveries: Delivery[],
): Promise<void> {
  const attempts = attemptDeliveries(context, deliveries.slice(0, MAX_PARALLEL_DELIVERIES));
  await Promise.all([
    waitWithTimeout(attempts, CALL_DELIVERY_TIMEOUT_MS),
    queueDeliveries(context, deliveries.slice(MAX_PARALLEL_DELIVERIES)),
  ]);
}

/** The sweep task. A delivery older than `MAX_DELIVERY_AGE_MS` is dropped as stale. */
export async function sendQueuedDeliveries(context: ServerContext): Promise<void> {
  const { db, getNow } = context;
  const deadline = getNow() + SWEEP_DELIVERY_TIMEOUT_MS;
  const queue = await runQuery(db, queryQueuedDeliveries());
  while (queue.length > 0 && getNow() < deadline) {
    const deliveries = queue.splice(0, MAX_PARALLEL_DELIVERIES);
    const batch = db.batch();
    for (const { id } of deliveries) batch.delete(getReference(db, QUEUED_DELIVERIES_PATH, id));
    await batch.commit();
    const recentDeliveries = deliveries.filter(
      ({ notice }) => getNow() - notice.at < MAX_DELIVERY_AGE_MS,
    );
    await waitWithTimeout(attemptDeliveries(context, recentDeliveries), SWEEP_DELIVERY_TIMEOUT_MS);
  }
}
