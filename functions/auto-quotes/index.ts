import type { autoQuoteCalls } from '@/domain/auto-quotes/calls';
import type { Handlers } from '../core/handlers';

export const autoQuoteHandlers: Handlers<typeof autoQuoteCalls> = {};
