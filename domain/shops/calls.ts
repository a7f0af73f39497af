import type { CallDefinitions } from '../common/call-definition';

export const shopCalls = {} as const satisfies CallDefinitions;
