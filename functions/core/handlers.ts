import type { z } from 'zod';
import type { CallName, Calls } from '@/domain/calls';
import type { MemberContext, PublicContext, UserContext } from './context';

interface ContextByAccess {
  public: PublicContext;
  user: UserContext;
  member: MemberContext;
  admin: MemberContext;
}

/** A call's input after its schema has parsed it. */
export type HandlerInput<Name extends CallName> = z.output<Calls[Name]['input']>;
export type HandlerOutput<Name extends CallName> = z.output<Calls[Name]['output']>;

/** One handler for each call of a subject's table. */
export type Handlers<SubjectCalls> = {
  [Name in Extract<keyof SubjectCalls, CallName>]: (
    context: ContextByAccess[Calls[Name]['access']],
    input: HandlerInput<Name>,
  ) => Promise<HandlerOutput<Name>>;
};
