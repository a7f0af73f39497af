import { queryLapsedRequests, queryPendingFanOuts } from '@/domain/requests/queries';
import type { ServerContext } from '../core/context';
import { generatePages } from '../core/database';
import { logFailure } from '../core/log';
import { applyLapses } from './apply-lapses';
import { fanOutRequest } from './fan-out';

export async function expireRequests(context: ServerContext): Promise<void> {
  for await (const requests of generatePages(context.db, queryLapsedRequests(context.getNow()))) {
    for (const request of requests) {
      await applyLapses(context, request).catch((error: unknown) =>
        logFailure(`Expiry of request ${request.id}`, error),
      );
    }
  }
}

export async function resumeFanOuts(context: ServerContext): Promise<void> {
  for await (const requests of generatePages(context.db, queryPendingFanOuts())) {
    for (const request of requests) {
      await fanOutRequest(context, request).catch((error: unknown) =>
        logFailure(`Fan-out of request ${request.id}`, error),
      );
    }
  }
}
