import type { CallDefinitions } from '../common/call-definition';

export const providerCalls = {} as const satisfies CallDefinitions;
