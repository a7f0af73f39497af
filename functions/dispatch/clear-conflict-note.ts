import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import type { MemberContext } from '../core/context';
import { getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';

export async function clearConflictNote(
  { db, shopId }: MemberContext,
  { noteId }: HandlerInput<'clearConflictNote'>,
): Promise<HandlerOutput<'clearConflictNote'>> {
  await getReference(db, getConflictNotesPath(shopId), noteId).delete();
  return {};
}
