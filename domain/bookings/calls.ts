import type { CallDefinitions } from '../common/call-definition';

export const bookingCalls = {} as const satisfies CallDefinitions;
