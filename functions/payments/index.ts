import type { paymentCalls } from '@/domain/payments/calls';
import type { Handlers } from '../core/handlers';
import { exportTakings } from '../takings/export-takings';
import { createPayLink } from './create-pay-link';
import { payByCard } from './pay-by-card';
import { refundPayment } from './refund-payment';
import { confirmTapPayment, startTapPayment } from './tap-payment';

export const paymentHandlers: Handlers<typeof paymentCalls> = {
  payByCard,
  startTapPayment,
  confirmTapPayment,
  createPayLink,
  refundPayment,
  exportTakings,
};
