import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { DAY_MS } from '@/domain/common/time';
import {
  getCalendarsPath,
  listWeekIds,
  type Reservation,
  type TimeRange,
} from '@/domain/scheduling/calendar';
import type { ServerContext } from '../core/context';
import { findDocuments, getReference } from '../core/database';

const WEEK_RETENTION_MS = 35 * DAY_MS;

type ReservationKey = TimeRange & { id: string };

/** Reads the reservations of each of `weeks`, in order and in one round trip. */
export async function readWeeks(
  { db }: ServerContext,
  weeks: { shopId: string; weekId: string }[],
  transaction?: Transaction,
): Promise<Reservation[][]> {
  const references = weeks.map(({ shopId, weekId }) =>
    getReference(db, getCalendarsPath(shopId), weekId),
  );
  const documents = await findDocuments(references, transaction);
  return documents.map((document) => Object.values(document?.reservations ?? {}));
}

/** Reads one shop's reservations in `weekIds`, as returned by `listWeekIds`. */
export async function readReservations(
  context: ServerContext,
  shopId: string,
  weekIds: string[],
  transaction?: Transaction,
): Promise<Reservation[]> {
  const weeks = weekIds.map((weekId) => ({ shopId, weekId }));
  return (await readWeeks(context, weeks, transaction)).flat();
}

function writeReservation(
  { db }: ServerContext,
  transaction: Transaction,
  shopId: string,
  key: ReservationKey,
  value: Reservation | FieldValue,
): void {
  for (const weekId of listWeekIds(key)) {
    transaction.set(
      getReference(db, getCalendarsPath(shopId), weekId),
      {
        id: weekId,
        reservations: { [key.id]: value },
        deleteAt: new Date(Date.parse(weekId) + WEEK_RETENTION_MS),
      },
      { merge: true },
    );
  }
}

/** Only writes, and checks nothing: a job's reservation comes from `findFreeUnit`. */
export function addReservation(
  context: ServerContext,
  transaction: Transaction,
  shopId: string,
  reservation: Reservation,
): void {
  writeReservation(context, transaction, shopId, reservation, reservation);
}

/** Only writes. A reservation that does not exist is ignored. */
export function removeReservation(
  context: ServerContext,
  transaction: Transaction,
  shopId: string,
  key: ReservationKey,
): void {
  writeReservation(context, transaction, shopId, key, FieldValue.delete());
}
