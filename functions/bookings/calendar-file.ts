import { flattenText } from '@/domain/common/flatten-text';
import { SECOND_MS } from '@/domain/common/time';
import { getSlotRange } from '@/domain/scheduling/calendar';
import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerJob } from '../jobs/job-access';

/** Runs on the server because `ics` needs the global `crypto`, which Hermes lacks. */
export async function getCalendarFile(
  context: UserContext,
  { jobId, title }: HandlerInput<'getCalendarFile'>,
): Promise<HandlerOutput<'getCalendarFile'>> {
  const job = await requireCustomerJob(context, jobId);
  // Loaded on use, to keep it out of every cold start.
  const { createEvent } = await import('ics');
  const { error, value } = createEvent({
    ...getSlotRange(job),
    productId: 'Lugline',
    // With the same UID and a higher sequence, a calendar replaces the entry of a moved booking.
    uid: `${job.id}@lugline`,
    sequence: Math.floor((job.updatedAt - job.createdAt) / SECOND_MS),
    // `ics` escapes line feeds, but a lone carriage return would start a new property.
    title: flattenText(`${title} · ${job.shopName}`),
    location: flattenText(job.address),
    description: `#${job.reference}\n${context.appUrl}/bookings/${job.id}`,
  });
  if (!value) throw new Error(`ics rejected the event of job ${jobId}`, { cause: error });
  return { text: value };
}
