import type { autoQuoteCalls } from '@/domain/auto-quotes/calls';
import type { Handlers } from '../core/handlers';
import { enableRule } from './enable-rule';
import { testRule } from './test-rule';

export const autoQuoteHandlers: Handlers<typeof autoQuoteCalls> = { testRule, enableRule };
