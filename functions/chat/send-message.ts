import type { Transaction } from 'firebase-admin/firestore';
import { getFirstName } from '@/domain/account/profile';
import { appendMessage, type AppendedMessage } from '@/domain/chat/append-message';
import type { PrivateDetails } from '@/domain/chat/find-private-details';
import { getMessagesPath, THREADS_PATH, type Thread } from '@/domain/chat/thread';
import { DomainError } from '@/domain/common/domain-error';
import { JOBS_PATH } from '@/domain/jobs/job';
import type { MessageEvent } from '@/domain/notices/notice-event';
import { getPrivateDetails } from '@/domain/requests/lead-content';
import type { UserContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireNotBlocked } from '../moderation/block-check';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { getRequestReference } from '../requests/references';
import { requireThreadAccess } from './thread-access';

/** Only for the customer's own messages: masking a shop's would confirm its guesses. */
async function findSenderDetails(
  { db, uid }: UserContext,
  { customerId, requestId, jobId }: Thread,
): Promise<PrivateDetails | undefined> {
  if (jobId || !requestId || uid !== customerId) return undefined;
  const request = await findDocument(getRequestReference(db, requestId));
  return request ? getPrivateDetails(request) : undefined;
}

/** Resolves to null if an earlier attempt stored the message. */
async function storeMessage(
  context: UserContext,
  transaction: Transaction,
  { threadId, messageId, body, at, sentAt }: HandlerInput<'sendMessage'>,
): Promise<AppendedMessage | null> {
  const { db, uid } = context;
  const { thread, member } = await requireThreadAccess(context, threadId, transaction);
  const messageReference = getReference(db, getMessagesPath(threadId), messageId);
  if (await findDocument(messageReference, transaction)) return null;
  if (thread.isClosed) throw new DomainError('chat.errors.closed');
  await requireNotBlocked(context, thread.customerId, thread.shopId);

  const memberName = getFirstName(member?.name ?? '');
  const now = context.getNow();
  const appended = appendMessage(
    thread,
    { id: messageId, senderId: uid, memberName, body, at, sentAt: sentAt ?? now },
    now,
    await findSenderDetails(context, thread),
  );
  transaction.set(getReference(db, THREADS_PATH, threadId), appended.thread);
  transaction.create(messageReference, appended.message);
  return appended;
}

async function createMessageEvent(
  { db }: UserContext,
  { thread, message, shouldMail }: AppendedMessage,
): Promise<MessageEvent> {
  const job =
    thread.jobId && message.side === 'customer'
      ? await findDocument(getReference(db, JOBS_PATH, thread.jobId))
      : null;
  const fitterId = job?.fitterId ?? null;
  return { kind: 'message', thread, message, fitterId, isInAppOnly: !shouldMail };
}

export async function sendMessage(
  context: UserContext,
  input: HandlerInput<'sendMessage'>,
): Promise<HandlerOutput<'sendMessage'>> {
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const appended = await storeMessage(context, transaction, input);
    if (appended) addNotice(await createMessageEvent(context, appended));
  });
  return {};
}
