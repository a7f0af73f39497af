import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { DAY_MS } from '@/domain/common/time';
import { getConflictNoteId, getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { correctDeviceTime } from '@/domain/jobs/edit-time';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { getEditsPath } from '@/domain/jobs/job-edit';
import type { Removal } from '@/domain/members/removal';
import { getPhotosPath, getThumbnailsPath } from '@/domain/photos/photo';
import type { UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';
import { findMember, findRemoval } from '../members/find-member';
import { foldJobEdits } from './fold-job-edits';

const HAND_IN_PERIOD_MS = DAY_MS;
const HAND_IN_LIMIT: RateLimit = { name: 'handIn', maxPerHour: 200 };

/** Returns null for a current member, and throws for anyone but a recently removed one. */
async function authorizeHandIn(
  context: UserContext,
  jobId: string,
): Promise<{ job: Job; removal: Removal } | null> {
  const { db, uid } = context;
  const job = await requireDocument(getReference(db, JOBS_PATH, jobId));
  const [member, removal] = await Promise.all([
    findMember(db, job.shopId, uid),
    findRemoval(db, job.shopId, uid),
  ]);
  if (member) return null;
  if (!removal || context.getNow() > removal.removedAt + HAND_IN_PERIOD_MS) {
    throw new DomainError('common.errors.notFound');
  }
  await consumeRateLimit(context, HAND_IN_LIMIT, uid);
  return { job, removal };
}

/** The fold turns each edit of a removed author into a conflict note. */
export async function handInJobEdits(
  context: UserContext,
  { jobId, edits, sentAt }: HandlerInput<'handInJobEdits'>,
): Promise<HandlerOutput<'handInJobEdits'>> {
  const receivedAt = Timestamp.fromMillis(context.getNow());
  if (!(await authorizeHandIn(context, jobId))) return { isHandedIn: false };
  const id = randomUUID();
  const batch = { id, jobId, authorId: context.uid, edits, sentAt, receivedAt, isFolded: false };
  await getReference(context.db, getEditsPath(jobId), id).create(batch);
  await foldJobEdits(context, jobId);
  return { isHandedIn: true };
}

/** Stores the photo under its conflict note, where only admins can read it. */
export async function handInJobPhoto(
  context: UserContext,
  { jobId, photoId, stage, at, sentAt, full, thumbnail }: HandlerInput<'handInJobPhoto'>,
): Promise<HandlerOutput<'handInJobPhoto'>> {
  const { db, uid } = context;
  const receivedAt = context.getNow();
  const access = await authorizeHandIn(context, jobId);
  if (!access) return { isHandedIn: false };
  const { job, removal } = access;

  const note = getReference(db, getConflictNotesPath(job.shopId), getConflictNoteId(uid, photoId));
  const photo = { id: '0', uploaderId: uid, uploadId: photoId };
  const photoReference = getReference(db, getPhotosPath(note.path), photo.id);
  await db
    .batch()
    .set(photoReference, { ...photo, base64: full })
    .set(getReference(db, getThumbnailsPath(note.path), photo.id), { ...photo, base64: thumbnail })
    .set(note, {
      id: note.id,
      jobId,
      jobReference: job.reference,
      authorId: uid,
      authorName: removal.name,
      reason: 'removed',
      change: { kind: 'photo', stage, path: photoReference.path },
      taskLabel: '',
      previousValue: null,
      at: correctDeviceTime(at, { sentAt, receivedAt }, job.createdAt),
      createdAt: receivedAt,
    })
    .commit();
  return { isHandedIn: true };
}
