import type { CallDefinitions } from '../common/call-definition';

export const privacyCalls = {} as const satisfies CallDefinitions;
