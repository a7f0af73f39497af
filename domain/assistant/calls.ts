import type { CallDefinitions } from '../common/call-definition';

export const assistantCalls = {} as const satisfies CallDefinitions;
