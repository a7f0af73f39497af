import { queryLapsedRequests, queryPendingFanOuts } from '@/domain/requests/queries';
import type { ServerContext } from '../core/context';
import { sweepItems } from '../core/sweep-task';
import { applyLapses } from './apply-lapses';
import { fanOutRequest } from './fan-out';

export function expireRequests(context: ServerContext): Promise<void> {
  return sweepItems(context, queryLapsedRequests(context.getNow()), applyLapses);
}

export function resumeFanOuts(context: ServerContext): Promise<void> {
  return sweepItems(context, queryPendingFanOuts(), fanOutRequest);
}
