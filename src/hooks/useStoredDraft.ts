import { useEffect, useState } from 'react';
import { useProfile } from '@/src/auth/useSession';
import { reportError } from '@/src/services/crash-reports';
import { readStoredJson, writeStoredJson } from '@/src/services/json-storage';

/** Unsent text, stored on the device so that it survives closing its screen or the app. */
export function useStoredDraft(
  draftKey: string,
): [draft: string, saveDraft: (text: string) => void] {
  const storageKey = `drafts.${useProfile().id}.${draftKey}`;
  const [draft, setDraft] = useState<string | null>(null);

  useEffect(() => {
    readStoredJson<string>(storageKey).then(
      (storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft),
      reportError,
    );
  }, [storageKey]);

  function saveDraft(text: string): void {
    setDraft(text);
    writeStoredJson(storageKey, text || null).catch(reportError);
  }

  return [draft ?? '', saveDraft];
}
