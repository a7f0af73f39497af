import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import type { MemberContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';

export async function clearConflictNote(
  { db, shopId }: MemberContext,
  { noteId }: HandlerInput<'clearConflictNote'>,
): Promise<HandlerOutput<'clearConflictNote'>> {
  // A photo that a removed fitter handed in is stored under its note.
  await db.recursiveDelete(db.collection(getConflictNotesPath(shopId)).doc(noteId));
  return {};
}
