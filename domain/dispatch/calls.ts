import type { CallDefinitions } from '../common/call-definition';

export const dispatchCalls = {} as const satisfies CallDefinitions;
