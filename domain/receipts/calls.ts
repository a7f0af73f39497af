import type { CallDefinitions } from '../common/call-definition';

export const receiptCalls = {} as const satisfies CallDefinitions;
