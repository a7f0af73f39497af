import type { z } from 'zod';
import type { CallName, Calls } from '@/domain/calls';
import type { MemberContext, PublicContext, ServerContext, UserContext } from './context';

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

/**
 * One idempotent step of the scheduled sweep. Where an item can keep failing, the task reads its
 * items with `generatePages`, so that such items cannot fill its only page.
 */
export type SweepTask = (context: ServerContext) => Promise<void>;
