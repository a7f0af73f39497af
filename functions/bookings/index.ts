import type { bookingCalls } from '@/domain/bookings/calls';
import type { Handlers } from '../core/handlers';
import { getCalendarFile } from './calendar-file';
import { cancelBooking } from './cancel-booking';
import { createBooking } from './create-booking';
import { moveBooking } from './move-booking';
import { previewBooking } from './preview-booking';

export const bookingHandlers: Handlers<typeof bookingCalls> = {
  previewBooking,
  createBooking,
  moveBooking: (context, input) =>
    moveBooking(context, { party: 'customer', id: context.uid }, input),
  moveShopBooking: (context, input) =>
    moveBooking(context, { party: 'shop', id: context.shopId }, input),
  cancelBooking: (context, input) =>
    cancelBooking(context, { party: 'customer', id: context.uid }, input),
  cancelShopBooking: (context, input) =>
    cancelBooking(context, { party: 'shop', id: context.shopId }, input),
  getCalendarFile,
};
