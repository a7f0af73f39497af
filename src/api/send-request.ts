import { DomainError } from '@/domain/common/domain-error';
import { SECOND_MS } from '@/domain/common/time';
import { useNetwork } from '../services/network';
import { convertFirebaseError, UNREACHABLE_CODE } from './errors';

const REQUEST_TIMEOUT_MS = 25 * SECOND_MS;

/** Runs one Firebase request with a timeout. It is not started while the device is offline. */
export async function sendRequest<T>(startRequest: () => Promise<T>): Promise<T> {
  if (!useNetwork.getState().isOnline) throw new DomainError(UNREACHABLE_CODE);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new DomainError(UNREACHABLE_CODE)), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([startRequest(), timeout]);
  } catch (error) {
    throw convertFirebaseError(error);
  } finally {
    clearTimeout(timer);
  }
}
