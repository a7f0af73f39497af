import { DomainError } from '@/domain/common/domain-error';
import { SECOND_MS } from '@/domain/common/time';
import { JOBS_PATH } from '@/domain/jobs/job';
import { getSlotRange } from '@/domain/scheduling/calendar';
import type { UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';

/** `ics` escapes line feeds, but a lone carriage return would start a new property. */
function joinLines(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Runs on the server because `ics` needs the global `crypto`, which Hermes lacks. */
export async function getCalendarFile(
  { db, uid, appUrl }: UserContext,
  { jobId, title }: HandlerInput<'getCalendarFile'>,
): Promise<HandlerOutput<'getCalendarFile'>> {
  const job = await requireDocument(getReference(db, JOBS_PATH, jobId));
  if (job.customerId !== uid) throw new DomainError('common.errors.notFound');
  // Loaded on use, to keep it out of every cold start.
  const { createEvent } = await import('ics');
  const { error, value } = createEvent({
    ...getSlotRange(job),
    productId: 'Lugline',
    // With the same UID and a higher sequence, a calendar replaces the entry of a moved booking.
    uid: `${job.id}@lugline`,
    sequence: Math.floor((job.updatedAt - job.createdAt) / SECOND_MS),
    title: joinLines(`${title} · ${job.shopName}`),
    location: joinLines(job.address),
    description: `#${job.reference}\n${appUrl}/bookings/${job.id}`,
  });
  if (!value) throw new Error(`ics rejected the event of job ${jobId}`, { cause: error });
  return { text: value };
}
