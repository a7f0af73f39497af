import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import type { CollectionPath } from '@/domain/common/collections';
import {
  findDocument,
  getReference,
  hasGrpcStatus,
  requireDocument,
} from '@/functions/core/database';
import type { ProcessorStore } from './processor';
import type { ProcessorPayment } from './processor-payment';

const PAYMENTS_PATH: CollectionPath<ProcessorPayment> = 'devProcessorPayments';

/** Stores the stand-in's payments in the emulator, where every function worker sees them. */
export function createProcessorStore(db: Firestore): ProcessorStore {
  return {
    insertPayment: async (payment) => {
      try {
        await getReference(db, PAYMENTS_PATH, payment.id).create(payment);
      } catch (error) {
        if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
      }
    },
    findPayment: (id) => findDocument(getReference(db, PAYMENTS_PATH, id)),
    updatePayment: (id, update) =>
      db.runTransaction(async (transaction) => {
        const reference = getReference(db, PAYMENTS_PATH, id);
        const stored = await requireDocument(reference, transaction);
        const updated = update(stored);
        if (updated !== stored) transaction.set(reference, updated);
        return updated;
      }),
  };
}

/** Returns every payment in the stand-in's store, for tests to compare with the ledgers. */
export async function readProcessorPayments(db: Firestore): Promise<ProcessorPayment[]> {
  const { docs } = await db.collection(PAYMENTS_PATH).get();
  return docs.map((document) => document.data() as ProcessorPayment);
}

export async function listPaymentIdsWithEvents(db: Firestore): Promise<string[]> {
  const { docs } = await db.collection(PAYMENTS_PATH).where('undeliveredEvents', '!=', []).get();
  return docs.map((document) => document.id);
}
