import { queryMessagesBefore } from '@/domain/chat/queries';
import { getChatSide, getOtherSide, getSideName, THREADS_PATH } from '@/domain/chat/thread';
import { DomainError } from '@/domain/common/domain-error';
import { getThreadParty, type Party } from '@/domain/moderation/party';
import type { ContentLocator } from '@/domain/moderation/report';
import { getReviewsPath } from '@/domain/reviews/review';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { requireThreadAccess } from '../chat/thread-access';
import type { UserContext } from '../core/context';
import { getReference, requireDocument, runQuery } from '../core/database';

interface Content {
  path: string;
  text: string;
  author: Party;
  authorName: string;
  /** The caller or, in a chat with a customer, the caller's shop. */
  reader: Party;
}

async function readThreadContent(context: UserContext, threadId: string): Promise<Content> {
  const { thread } = await requireThreadAccess(context, threadId);
  const readerSide = getChatSide(thread, context.uid);
  const authorSide = getOtherSide(readerSide);
  const nextSequence = (thread.messageCount ?? 0) + 1;
  const latestMessages = await runQuery(context.db, queryMessagesBefore(threadId, nextSequence));
  const lines = latestMessages
    .reverse()
    .map(({ side, body }) => `${side}: ${JSON.stringify(body)}`);
  return {
    path: `${THREADS_PATH}/${threadId}`,
    text: lines.join('\n'),
    author: getThreadParty(thread, authorSide),
    authorName: getSideName(thread, authorSide),
    reader: getThreadParty(thread, readerSide),
  };
}

/** Reads what the caller wants to report or block. Throws unless the caller can see it. */
export async function readContent(context: UserContext, locator: ContentLocator): Promise<Content> {
  if (locator.type === 'thread') return readThreadContent(context, locator.threadId);
  const { db, uid } = context;
  const reference = getReference(db, getReviewsPath(locator.shopId), locator.jobId);
  const { author, text, reply } = await requireDocument(reference);
  const common = { path: reference.path, reader: { type: 'user', id: uid } } as const;

  if (locator.type === 'review' && author && author.id !== uid) {
    return {
      ...common,
      text,
      author: { type: 'user', id: author.id },
      authorName: author.firstName,
    };
  }
  if (locator.type === 'reply' && reply) {
    const { id, name } = await requireDocument(getReference(db, SHOPS_PATH, locator.shopId));
    return { ...common, text: reply.text, author: { type: 'shop', id }, authorName: name };
  }
  throw new DomainError('common.errors.notFound');
}
