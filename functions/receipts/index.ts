import type { receiptCalls } from '@/domain/receipts/calls';
import type { Handlers } from '../core/handlers';

export const receiptHandlers: Handlers<typeof receiptCalls> = {};
