import { THREADS_PATH } from '@/domain/chat/thread';
import type { UserContext } from '../core/context';
import { getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireThreadAccess } from './thread-access';

/** Threads are stored on first use, so that a request to 600 shops does not write 600 of them. */
export async function openThread(
  context: UserContext,
  { threadId }: HandlerInput<'openThread'>,
): Promise<HandlerOutput<'openThread'>> {
  const { db } = context;
  await db.runTransaction(async (transaction) => {
    const { thread, isStored } = await requireThreadAccess(context, threadId, transaction);
    if (!isStored) transaction.create(getReference(db, THREADS_PATH, threadId), thread);
  });
  return {};
}
