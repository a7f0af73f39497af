import type { CallDefinitions } from '../common/call-definition';

export const tireCalls = {} as const satisfies CallDefinitions;
