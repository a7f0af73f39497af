import { queryPositionsBefore } from '@/domain/positions/queries';
import { MAX_SHIFT_MS } from '@/domain/positions/shift';
import type { ServerContext } from '../core/context';
import { buildQuery } from '../core/database';

/** Deletes the positions that finished jobs and phones that died on shift leave behind. */
export async function deleteOldPositions({ db, getNow }: ServerContext): Promise<void> {
  const snapshot = await buildQuery(db, queryPositionsBefore(getNow() - MAX_SHIFT_MS)).get();
  await Promise.all(snapshot.docs.map((document) => document.ref.delete()));
}
