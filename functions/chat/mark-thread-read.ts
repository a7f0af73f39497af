import { THREADS_PATH } from '@/domain/chat/thread';
import type { UserContext } from '../core/context';
import { getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireThreadAccess } from './thread-access';

/** A shop has one unread count: a thread that one member has read is read for all. */
export async function markThreadRead(
  context: UserContext,
  { threadId }: HandlerInput<'markThreadRead'>,
): Promise<HandlerOutput<'markThreadRead'>> {
  const { thread, isStored, member } = await requireThreadAccess(context, threadId);
  if (!isStored) return {};
  await getReference(context.db, THREADS_PATH, threadId).update({
    ...(thread.customerId === context.uid && { customerUnreadCount: 0 }),
    ...(member && { shopUnreadCount: 0 }),
  });
  return {};
}
