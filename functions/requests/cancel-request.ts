import { DomainError } from '@/domain/common/domain-error';
import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireOwnRequest } from './references';
import { prepareRequestClosure } from './request-closure';

export async function cancelRequest(
  context: UserContext,
  { requestId }: HandlerInput<'cancelRequest'>,
): Promise<HandlerOutput<'cancelRequest'>> {
  const { db, uid } = context;
  await db.runTransaction(async (transaction) => {
    const request = await requireOwnRequest(db, { requestId, customerId: uid }, transaction);
    if (request.status === 'cancelled') return;
    if (request.status === 'accepted') throw new DomainError('requests.errors.closed');
    const closeRequest = await prepareRequestClosure(context, transaction, request);
    closeRequest({ status: 'cancelled' });
  });
  return {};
}
