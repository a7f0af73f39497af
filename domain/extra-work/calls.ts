import type { CallDefinitions } from '../common/call-definition';

export const extraWorkCalls = {} as const satisfies CallDefinitions;
