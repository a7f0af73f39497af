import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallOutput } from '@/domain/calls';
import { getFirebase } from './firebase';
import { sendRequest } from './send-request';

/** Makes a server call. A refusal or an unreachable server rejects with a DomainError. */
export async function callServer<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> {
  const callApi = httpsCallable<unknown, CallOutput<Name>>(getFirebase().functions, 'api');
  const { data } = await sendRequest(() => callApi({ name, input }));
  return data;
}
