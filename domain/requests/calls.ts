import type { CallDefinitions } from '../common/call-definition';

export const requestCalls = {} as const satisfies CallDefinitions;
