import type { CallDefinitions } from '../common/call-definition';

export const moderationCalls = {} as const satisfies CallDefinitions;
