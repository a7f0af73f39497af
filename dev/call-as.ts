import type { Profile } from '@/domain/account/profile';
import type { CallInput, CallName, CallOutput } from '@/domain/calls';
import type { ServerContext } from '@/functions/core/context';
import { executeCall } from '@/functions/execute-call';
import { LOOPBACK_HOST } from './local-project';

/** Runs a server call in this process. The role and shop of `user` become the token's claims. */
export function callAs<Name extends CallName>(
  context: ServerContext,
  user: Profile | null,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> {
  const token = user && { uid: user.id, role: user.role, shopId: user.shopId };
  return executeCall(context, { ipAddress: LOOPBACK_HOST, token }, name, input) as Promise<
    CallOutput<Name>
  >;
}
