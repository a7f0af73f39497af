import { REPORTS_PATH } from '@/domain/moderation/report';
import type { UserContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';
import { readContent } from './read-content';

const REPORTS_PER_USER: RateLimit = { name: 'reportsPerUser', maxPerHour: 10 };

export async function reportContent(
  context: UserContext,
  { reportId, content: locator, reason, comment }: HandlerInput<'reportContent'>,
): Promise<HandlerOutput<'reportContent'>> {
  const { db, uid } = context;
  // The uid prefix stops one user's ID from colliding with another's report.
  const reference = getReference(db, REPORTS_PATH, `${uid}-${reportId}`);
  if (await findDocument(reference)) return {};
  const content = await readContent(context, locator);
  await consumeRateLimit(context, REPORTS_PER_USER, uid);
  await reference.set({
    id: reference.id,
    reporterId: uid,
    reason,
    comment,
    reportedParty: content.author,
    reportedName: content.authorName,
    contentPath: content.path,
    contentText: content.text,
    at: context.getNow(),
  });
  return {};
}
