import type { Transaction } from 'firebase-admin/firestore';
import { JOBS_PATH } from '@/domain/jobs/job';
import type { Card } from '@/domain/payments/card';
import type { UserContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { deriveId } from '../core/hash';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { bookWithCardHold } from '../payments/booking-hold';
import { prepareBooking } from './prepare-booking';

type BookingInput = HandlerInput<'createBooking'>;

async function isBooked(
  { db }: UserContext,
  transaction: Transaction,
  jobId: string,
): Promise<boolean> {
  return (await findDocument(getReference(db, JOBS_PATH, jobId), transaction)) !== null;
}

/** Takes slot and stock and creates the job, unless an earlier call with the same key has. */
function commitBooking(context: UserContext, jobId: string, input: BookingInput): Promise<void> {
  return runTransactionWithNotices(context, async (transaction, addNotice) => {
    if (await isBooked(context, transaction, jobId)) return;
    const { job, commit } = await prepareBooking(context, transaction, jobId, input);
    commit();
    addNotice({ kind: 'booking_made', job });
  });
}

async function commitCardBooking(
  context: UserContext,
  jobId: string,
  input: BookingInput,
  card: Card,
): Promise<void> {
  // A dry run first, so that a booking that is bound to fail never shows on a card statement.
  const isRepeat = await context.db.runTransaction(
    async (transaction) => {
      if (await isBooked(context, transaction, jobId)) return true;
      await prepareBooking(context, transaction, jobId, input);
      return false;
    },
    { readOnly: true },
  );
  if (isRepeat) return;

  const { shopId, shownTotalCents: amountCents } = input;
  await bookWithCardHold(context, { jobId, shopId, amountCents, card }, () =>
    commitBooking(context, jobId, input),
  );
}

export async function createBooking(
  context: UserContext,
  input: BookingInput,
): Promise<HandlerOutput<'createBooking'>> {
  // The ID is derived, so that no caller can choose that of another's job, thread or ledger.
  const jobId = deriveId(context, 'job', context.uid, input.key);
  if (input.card) await commitCardBooking(context, jobId, input, input.card);
  else await commitBooking(context, jobId, input);
  return { jobId };
}
