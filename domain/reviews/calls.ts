import type { CallDefinitions } from '../common/call-definition';

export const reviewCalls = {} as const satisfies CallDefinitions;
