import type { Firestore } from 'firebase-admin/firestore';
import { PROFILES_PATH } from '@/domain/account/profile';
import type { Job } from '@/domain/jobs/job';
import { queryUserBlocks } from '@/domain/moderation/queries';
import { LEDGERS_PATH } from '@/domain/payments/ledger';
import { convertToPosition, getShopPositionsPath } from '@/domain/positions/position';
import {
  queryAllBookings,
  queryAllMessages,
  queryAllNotices,
  queryAllQuotes,
  queryAllReports,
  queryAllRequests,
  queryAllThreads,
} from '@/domain/privacy/queries';
import { queryShortlist } from '@/domain/providers/queries';
import { queryVehicles } from '@/domain/vehicles/queries';
import type { UserContext } from '../core/context';
import {
  findDocument,
  findDocuments,
  getReference,
  requireDocument,
  runQuery,
} from '../core/database';
import type { HandlerOutput } from '../core/handlers';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';
import { findMember } from '../members/find-member';
import { listAllRecords, listJobReviews } from './list-records';

const EXPORTS_PER_USER: RateLimit = { name: 'exportsPerUser', maxPerHour: 5 };

async function exportRequests(db: Firestore, uid: string): Promise<object[]> {
  const requests = await listAllRecords(db, queryAllRequests(uid));
  return Promise.all(
    requests.map(async (request) => ({
      ...request,
      quotes: await listAllRecords(db, queryAllQuotes(request.id)),
    })),
  );
}

async function exportBookings(db: Firestore, jobs: Job[]): Promise<object[]> {
  const ledgers = await findDocuments(jobs.map(({ id }) => getReference(db, LEDGERS_PATH, id)));
  return jobs.map((job, index) => ({
    ...job,
    payments: (ledgers[index]?.entries ?? []).map(({ at, method, amountCents, cardLabel }) => ({
      at,
      method,
      amountCents,
      cardLabel,
    })),
  }));
}

async function exportChats(db: Firestore, uid: string): Promise<object[]> {
  const threads = await listAllRecords(db, queryAllThreads(uid));
  return Promise.all(
    threads.map(async ({ id, shopName, requestId, jobId }) => {
      const messages = await listAllRecords(db, queryAllMessages(id));
      return { id, shopName, requestId, jobId, messages };
    }),
  );
}

/** Omits the reported text, which may be from a shop that the user has since left. */
async function exportReports(db: Firestore, uid: string): Promise<object[]> {
  const reports = await listAllRecords(db, queryAllReports(uid));
  return reports.map(({ at, reportedName, reason, comment }) => ({
    at,
    reportedName,
    reason,
    comment,
  }));
}

/** A shop's jobs and chats are the shop's records, so a member's export leaves them out. */
export async function exportAccount(context: UserContext): Promise<HandlerOutput<'exportAccount'>> {
  const { db, uid } = context;
  await consumeRateLimit(context, EXPORTS_PER_USER, uid);
  const profile = await requireDocument(getReference(db, PROFILES_PATH, uid));
  const { shopId } = profile;
  const jobs = await listAllRecords(db, queryAllBookings(uid));
  const position =
    shopId && (await findDocument(getReference(db, getShopPositionsPath(shopId), uid)));
  const data = {
    exportedAt: context.getNow(),
    profile,
    vehicles: await runQuery(db, queryVehicles(uid)),
    shortlist: await runQuery(db, queryShortlist(uid)),
    requests: await exportRequests(db, uid),
    bookings: await exportBookings(db, jobs),
    chats: await exportChats(db, uid),
    reviews: await listJobReviews(db, jobs),
    notices: await listAllRecords(db, queryAllNotices(uid)),
    blocks: await runQuery(db, queryUserBlocks(uid)),
    reports: await exportReports(db, uid),
    membership: shopId && (await findMember(db, shopId, uid)),
    position: position && convertToPosition(position),
  };
  return { json: JSON.stringify(data, null, 2) };
}
