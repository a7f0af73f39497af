import type { CallDefinitions } from '../common/call-definition';

export const geoCalls = {} as const satisfies CallDefinitions;
