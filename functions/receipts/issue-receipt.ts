import type { Transaction } from 'firebase-admin/firestore';
import { formatAddress } from '@/domain/bookings/address';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { QUEUED_DELIVERIES_PATH, type Delivery } from '@/domain/notices/delivery';
import type { Ledger } from '@/domain/payments/ledger';
import {
  getReceiptCounterPath,
  RECEIPT_COUNTER_ID,
  RECEIPTS_PATH,
  type Receipt,
} from '@/domain/receipts/receipt';
import { BUSINESS_DOCUMENT_ID, getBusinessPath } from '@/domain/shops/business';
import { SHOPS_PATH } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import { sendNewDeliveries } from '../messaging/delivery-queue';

async function readBusiness({ db }: ServerContext, job: Job): Promise<Receipt['business']> {
  const [shop, business] = await Promise.all([
    findDocument(getReference(db, SHOPS_PATH, job.shopId)),
    findDocument(getReference(db, getBusinessPath(job.shopId), BUSINESS_DOCUMENT_ID)),
  ]);
  return {
    name: shop?.name ?? job.shopName,
    address: shop ? formatAddress(shop.location.street, shop.location) : '',
    businessId: business?.businessId ?? '',
  };
}

/** Takes the shop's next number in the transaction that stores it, so numbers have no gaps. */
async function createReceipt(
  context: ServerContext,
  transaction: Transaction,
  job: Job,
): Promise<Receipt> {
  const { db } = context;
  const business = await readBusiness(context, job);
  const counterReference = getReference(db, getReceiptCounterPath(job.shopId), RECEIPT_COUNTER_ID);
  const number = ((await findDocument(counterReference, transaction))?.lastNumber ?? 0) + 1;
  const issuedAt = context.getNow();
  transaction.set(counterReference, { lastNumber: number });
  transaction.update(getReference(db, JOBS_PATH, job.id), {
    receiptNumber: number,
    updatedAt: issuedAt,
  });
  return { id: job.id, number, issuedAt, business, entryCount: 0 };
}

/** Numbers a job's receipt once, and mails a copy whenever the ledger has new entries. */
export async function issueReceipt(context: ServerContext, { id, entries }: Ledger): Promise<void> {
  const { db } = context;
  const job = await requireDocument(getReference(db, JOBS_PATH, id));
  const queuedDelivery = await db.runTransaction(async (transaction) => {
    const reference = getReference(db, RECEIPTS_PATH, id);
    const stored = await findDocument(reference, transaction);
    if (stored && stored.entryCount >= entries.length) return null;
    const current = stored ?? (await createReceipt(context, transaction, job));
    transaction.set(reference, { ...current, entryCount: entries.length });
    const delivery: Delivery = {
      id: `${id}-receipt-${entries.length}`,
      uid: job.customerId,
      receiptJobId: id,
      channels: ['email'],
      queuedAt: context.getNow(),
    };
    transaction.set(getReference(db, QUEUED_DELIVERIES_PATH, delivery.id), delivery);
    return delivery;
  });
  if (queuedDelivery) await sendNewDeliveries(context, [queuedDelivery]);
}
