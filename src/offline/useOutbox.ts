import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Job } from '@/domain/jobs/job';
import type { EditAuthor } from '@/domain/jobs/job-change';
import type { JobChange } from '@/domain/jobs/job-edit';
import { useProfile } from '../auth/useSession';
import { reportError } from '../services/crash-reports';
import { createId } from '../services/create-id';
import { deleteLocalPhoto } from '../services/photos/photo-store';
import { createTransport } from './create-transport';
import { Outbox } from './outbox';
import type { MessageEntry, OutboxEntry } from './outbox-entry';

const outboxesByUid: Record<string, Outbox> = {};

function getOutbox(uid: string): Outbox {
  return (outboxesByUid[uid] ??= new Outbox(uid, {
    storage: AsyncStorage,
    transport: createTransport(uid),
    deletePhoto: deleteLocalPhoto,
    createId,
    getNow: () => Date.now(),
    reportError,
  }));
}

/** Returns the signed-in account's outbox. */
export function useOutbox(): Outbox {
  return getOutbox(useProfile().id);
}

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useOutbox().state, (state) => state.entries);
}

export function useEditAuthor(): EditAuthor {
  const { id, name, role } = useProfile();
  return useMemo(
    () => ({ id, name, role: role === 'admin' ? 'admin' : 'fitter' }),
    [id, name, role],
  );
}

/** The returned function resolves once the changes are stored on the device. */
export function useQueueJobChanges(): (job: Job, changes: JobChange[]) => Promise<void> {
  const outbox = useOutbox();
  const author = useEditAuthor();
  return (job, changes) => outbox.queueChanges(job, changes, author);
}

export function useQueueMessage(): (threadId: string, body: string) => Promise<void> {
  const outbox = useOutbox();
  return (threadId, body) => outbox.queueMessage(threadId, body);
}

/** Returns a thread's unsent messages, oldest first, with the refused ones among them. */
export function useWaitingMessages(threadId: string): MessageEntry[] {
  const entries = useOutboxEntries();
  return useMemo(
    () =>
      entries
        .filter((entry) => entry.kind === 'message')
        .filter((message) => message.threadId === threadId),
    [entries, threadId],
  );
}
