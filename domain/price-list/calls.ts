import type { CallDefinitions } from '../common/call-definition';

export const priceListCalls = {} as const satisfies CallDefinitions;
