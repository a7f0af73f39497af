import type { shopCalls } from '@/domain/shops/calls';
import type { Handlers } from '../core/handlers';

export const shopHandlers: Handlers<typeof shopCalls> = {};
