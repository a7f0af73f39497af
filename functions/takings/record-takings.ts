import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getLocalDate } from '@/domain/common/local-date';
import type { Instant } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import { isOverdue } from '@/domain/payments/balance';
import type { Ledger, LedgerEntry } from '@/domain/payments/ledger';
import {
  getTakingsDaysPath,
  getTakingsEntriesPath,
  getUnpaidJobsPath,
  UNASSIGNED_FITTER_ID,
  type TakingsEntry,
  type TakingsLine,
} from '@/domain/takings/takings';
import { getVehicleTitle } from '@/domain/vehicles/vehicle';
import { getReference } from '../core/database';
import { findMember } from '../members/find-member';

function createLine(job: Job, at: Instant): TakingsLine {
  return {
    id: job.id,
    reference: job.reference,
    vehicleTitle: getVehicleTitle(job.vehicle),
    fitterName: job.fitterName,
    amountCents: job.agreedPriceCents,
    date: getLocalDate(at, job.timeZone),
    at,
  };
}

/** Money counts for the member who took it, and otherwise for the job's fitter. */
async function findCollector(
  db: Firestore,
  job: Job,
  { collectorId }: LedgerEntry,
): Promise<{ id: string; name: string }> {
  if (!collectorId || collectorId === job.fitterId) {
    return { id: job.fitterId ?? UNASSIGNED_FITTER_ID, name: job.fitterName };
  }
  const member = await findMember(db, job.shopId, collectorId);
  return member ?? { id: UNASSIGNED_FITTER_ID, name: '' };
}

// Increments need no read, so two payments at one shop do not conflict.
function addToDay(
  db: Firestore,
  transaction: Transaction,
  { shopId, fitterId, entry }: { shopId: string; fitterId: string; entry: TakingsEntry },
): void {
  const isRefund = entry.amountCents < 0;
  const amountCents = FieldValue.increment(entry.amountCents);
  transaction.set(
    getReference(db, getTakingsDaysPath(shopId), entry.date),
    {
      id: entry.date,
      amountCents,
      refundedCents: FieldValue.increment(isRefund ? -entry.amountCents : 0),
      paymentCount: FieldValue.increment(isRefund ? 0 : 1),
      byMethod: { [entry.method]: amountCents },
      byFitter: { [fitterId]: { name: entry.fitterName, amountCents } },
    },
    { merge: true },
  );
}

/** Keeps the shop's takings in sync with a ledger, in the transaction that writes it. */
export async function recordTakings(
  db: Firestore,
  transaction: Transaction,
  { job, previous, ledger }: { job: Job; previous: Ledger | null; ledger: Ledger },
): Promise<void> {
  const { shopId } = job;
  const unpaidReference = getReference(db, getUnpaidJobsPath(shopId), job.id);
  const wasOverdue = previous !== null && isOverdue(previous);
  if (isOverdue(ledger) && !wasOverdue) {
    transaction.set(unpaidReference, createLine(job, job.slotStart));
  } else if (wasOverdue && !isOverdue(ledger)) {
    transaction.delete(unpaidReference);
  }

  for (const ledgerEntry of ledger.entries.slice(previous?.entries.length)) {
    const { method, amountCents, note, at } = ledgerEntry;
    const collector = await findCollector(db, job, ledgerEntry);
    const entry: TakingsEntry = {
      ...createLine(job, at),
      id: `${job.id}-${ledger.entries.indexOf(ledgerEntry)}`,
      fitterName: collector.name,
      method,
      amountCents,
      note,
    };
    transaction.create(getReference(db, getTakingsEntriesPath(shopId), entry.id), entry);
    addToDay(db, transaction, { shopId, fitterId: collector.id, entry });
  }
}
