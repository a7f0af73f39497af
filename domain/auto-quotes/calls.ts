import type { CallDefinitions } from '../common/call-definition';

export const autoQuoteCalls = {} as const satisfies CallDefinitions;
