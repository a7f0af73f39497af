import type { Transaction } from 'firebase-admin/firestore';
import { PROFILES_PATH } from '@/domain/account/profile';
import { formatAddress } from '@/domain/bookings/address';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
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
import { logFailure } from '../core/log';
import { buildReceiptContent, type ReceiptSource } from './receipt-content';
import { renderReceiptHtml, renderReceiptText } from './render-receipt';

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

async function mailReceipt({ db, mail }: ServerContext, source: ReceiptSource): Promise<void> {
  const customer = await findDocument(getReference(db, PROFILES_PATH, source.job.customerId));
  if (!customer?.email) return;
  const content = buildReceiptContent(source, customer.locale);
  await mail.sendMail({
    to: customer.email,
    subject: `${content.title} · ${content.businessName}`,
    text: renderReceiptText(content, customer.locale),
    html: renderReceiptHtml(content, customer.locale),
  });
}

/** Numbers a job's receipt once, and mails a copy whenever the ledger has new entries. */
export async function issueReceipt(context: ServerContext, { id, entries }: Ledger): Promise<void> {
  const { db } = context;
  const job = await requireDocument(getReference(db, JOBS_PATH, id));
  const receipt = await db.runTransaction(async (transaction) => {
    const reference = getReference(db, RECEIPTS_PATH, id);
    const stored = await findDocument(reference, transaction);
    if (stored && stored.entryCount >= entries.length) return null;
    const current = stored ?? (await createReceipt(context, transaction, job));
    transaction.set(reference, { ...current, entryCount: entries.length });
    return current;
  });
  if (!receipt) return;
  // A refused address would fail forever, and the receipt is still available in the app.
  await mailReceipt(context, { receipt, job, entries }).catch((error: unknown) =>
    logFailure('Receipt mail', error),
  );
}
