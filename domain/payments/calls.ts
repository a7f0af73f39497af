import type { CallDefinitions } from '../common/call-definition';

export const paymentCalls = {} as const satisfies CallDefinitions;
