import type { CallDefinitions } from '../common/call-definition';

export const jobCalls = {} as const satisfies CallDefinitions;
