import type { QuerySpec } from '@/domain/common/collections';
import { MINUTE_MS } from '@/domain/common/time';
import type { ServerContext } from './context';
import { generatePages } from './database';
import { logFailure } from './log';

/** One idempotent step of the scheduled sweep. */
export type SweepTask = (context: ServerContext) => Promise<void>;

/** A call's timeout. Until it has passed, the call may still be doing the work that it queued. */
export const SWEEP_DELAY_MS = MINUTE_MS;

/** Handles every result of `spec` in turn. An item that fails is logged and blocks no other. */
export async function sweepItems<Item extends { id: string }>(
  context: ServerContext,
  spec: QuerySpec<Item>,
  handleItem: (context: ServerContext, item: Item) => Promise<unknown>,
): Promise<void> {
  for await (const items of generatePages(context.db, spec)) {
    for (const item of items) {
      await handleItem(context, item).catch((error: unknown) =>
        logFailure(`Sweep of ${spec.path}/${item.id}`, error),
      );
    }
  }
}
