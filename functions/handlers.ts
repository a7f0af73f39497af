import type { Calls } from '@/domain/calls';
import type { Handlers } from './core/handlers';
import { accountHandlers } from './account';
import { assistantHandlers } from './assistant';
import { autoQuoteHandlers } from './auto-quotes';
import { bookingHandlers } from './bookings';
import { chatHandlers } from './chat';
import { dispatchHandlers } from './dispatch';
import { extraWorkHandlers } from './extra-work';
import { geoHandlers } from './geo';
import { jobHandlers } from './jobs';
import { memberHandlers } from './members';
import { moderationHandlers } from './moderation';
import { paymentHandlers } from './payments';
import { priceListHandlers } from './price-list';
import { privacyHandlers } from './privacy';
import { providerHandlers } from './providers';
import { receiptHandlers } from './receipts';
import { requestHandlers } from './requests';
import { reviewHandlers } from './reviews';
import { schedulingHandlers } from './scheduling';
import { shopHandlers } from './shops';
import { tireHandlers } from './tires';
import { vehicleHandlers } from './vehicles';
import { verificationHandlers } from './verification';

export const handlers: Handlers<Calls> = {
  ...accountHandlers,
  ...assistantHandlers,
  ...autoQuoteHandlers,
  ...bookingHandlers,
  ...chatHandlers,
  ...dispatchHandlers,
  ...extraWorkHandlers,
  ...geoHandlers,
  ...jobHandlers,
  ...memberHandlers,
  ...moderationHandlers,
  ...paymentHandlers,
  ...priceListHandlers,
  ...privacyHandlers,
  ...providerHandlers,
  ...receiptHandlers,
  ...requestHandlers,
  ...reviewHandlers,
  ...schedulingHandlers,
  ...shopHandlers,
  ...tireHandlers,
  ...vehicleHandlers,
  ...verificationHandlers,
};
