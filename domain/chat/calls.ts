import type { CallDefinitions } from '../common/call-definition';

export const chatCalls = {} as const satisfies CallDefinitions;
