import type { priceListCalls } from '@/domain/price-list/calls';
import type { Handlers } from '../core/handlers';

export const priceListHandlers: Handlers<typeof priceListCalls> = {};
