import type { CallDefinitions } from '../common/call-definition';

export const verificationCalls = {} as const satisfies CallDefinitions;
