import { draftNotices } from '@/domain/notices/draft-notices';
import type { NoticeEvent } from '@/domain/notices/notice-event';
import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log';
import { deliverNotices, queueDeliveries } from './deliver-notices';
import { storeNotices, type NoticeContext } from './store-notices';

/**
 * Tells everyone concerned about `events`, in the app and by mail or SMS. Call it after the commit.
 * It never throws, and a repeated event sends nothing.
 */
export async function sendNotice(context: ServerContext, ...events: NoticeEvent[]): Promise<void> {
  try {
    await deliverNotices(context, await storeNotices(context, events.flatMap(draftNotices)));
  } catch (error) {
    logFailure(`Notice ${events[0]?.kind}`, error);
  }
}

/** For a script, which has the database but no sender: the next sweep sends the mail or SMS. */
export async function queueNotice(context: NoticeContext, event: NoticeEvent): Promise<void> {
  await queueDeliveries(context, await storeNotices(context, draftNotices(event)));
}
