import type { CallDefinitions } from '../common/call-definition';

export const memberCalls = {} as const satisfies CallDefinitions;
