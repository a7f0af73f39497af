import type { CallDefinitions } from '../common/call-definition';

export const schedulingCalls = {} as const satisfies CallDefinitions;
