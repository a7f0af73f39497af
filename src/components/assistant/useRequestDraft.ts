import { useEffect, useEffectEvent, useState } from 'react';
import {
  getDraftKind,
  openDraft,
  type DraftParams,
  type RequestDraft,
} from '@/domain/requests/draft';
import { useProfile } from '@/src/auth/useSession';
import { reportError } from '@/src/services/crash-reports';
import { createId } from '@/src/services/create-id';
import { deleteLocalPhoto } from '@/src/services/photos/photo-store';
import { readDraft, writeDraft, writePendingPhotos } from '@/src/services/request-drafts';

export interface DraftEditor {
  draft: RequestDraft;
  updateDraft: (getChanges: (current: RequestDraft) => Partial<RequestDraft>) => void;
  /** Deletes the draft and its photos, and starts an empty one. */
  restartDraft: () => Promise<void>;
  /** Deletes a draft that was sent, and leaves its photos for the request's screen to upload. */
  completeDraft: () => Promise<void>;
}

/** The account's unsent request, stored on the device after every change. Undefined until restored. */
export function useRequestDraft(params: DraftParams): DraftEditor | undefined {
  const { id: uid } = useProfile();
  const kind = getDraftKind(params);
  const [draft, setDraft] = useState<RequestDraft>();
  const showDraft = useEffectEvent((saved: RequestDraft | null) =>
    setDraft(openDraft(saved, params, createId())),
  );

  useEffect(() => {
    readDraft(uid, kind).then(
      (saved) => showDraft(saved),
      (error: unknown) => {
        reportError(error);
        showDraft(null);
      },
    );
  }, [uid, kind]);

  useEffect(() => {
    if (draft) writeDraft(uid, kind, draft).catch(reportError);
  }, [uid, kind, draft]);

  if (!draft) return undefined;
  return {
    draft,
    updateDraft: (getChanges) =>
      setDraft((current) => current && { ...current, ...getChanges(current) }),
    restartDraft: async () => {
      setDraft(openDraft(null, params, createId()));
      await Promise.all(draft.photos.map(deleteLocalPhoto));
    },
    completeDraft: async () => {
      await writePendingPhotos(uid, draft.requestId, draft.photos);
      await writeDraft(uid, kind, null);
    },
  };
}
