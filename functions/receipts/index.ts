import type { receiptCalls } from '@/domain/receipts/calls';
import type { Handlers } from '../core/handlers';
import { getReceipt } from './get-receipt';

export const receiptHandlers: Handlers<typeof receiptCalls> = { getReceipt };
