import type { z } from 'zod';
import { calls, type CallName } from '@/domain/calls';
import type { CallDefinition } from '@/domain/common/call-definition';
import { DomainError } from '@/domain/common/domain-error';
import { authorizeCaller, type Caller } from './core/authorize';
import type { PublicContext, ServerContext } from './core/context';
import { handlers } from './handlers';

type UntypedHandler = (context: PublicContext, input: unknown) => Promise<unknown>;

function isCallName(name: unknown): name is CallName {
  return typeof name === 'string' && Object.hasOwn(calls, name);
}

function createInputError({ issues }: z.ZodError): DomainError {
  const oversized = issues.find((issue) => issue.code === 'too_big');
  return oversized
    ? new DomainError('common.errors.inputTooLarge', { limit: Number(oversized.maximum) })
    : new DomainError('common.errors.inputInvalid');
}

/** A field's length limit can cut an emoji in half, and Firestore rejects the half that is left. */
function replaceLoneSurrogates(input: unknown): unknown {
  return JSON.parse(JSON.stringify(input), (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

/** Authorizes, validates and runs one call. Expected failures are thrown as DomainError. */
export async function executeCall(
  context: ServerContext,
  caller: Caller,
  name: unknown,
  input: unknown,
): Promise<unknown> {
  if (!isCallName(name)) throw new DomainError('common.errors.unknownCall');
  const definition: CallDefinition = calls[name];
  const callContext = await authorizeCaller(context, caller, definition.access);
  const parsedInput = definition.input.safeParse(input);
  if (!parsedInput.success) throw createInputError(parsedInput.error);
  const handler = handlers[name] as UntypedHandler;
  const output = await handler(callContext, replaceLoneSurrogates(parsedInput.data));
  return definition.output.parse(output);
}
