import type { z } from 'zod';
import { accountCalls } from './account/calls';
import { assistantCalls } from './assistant/calls';
import { autoQuoteCalls } from './auto-quotes/calls';
import { bookingCalls } from './bookings/calls';
import { chatCalls } from './chat/calls';
import { dispatchCalls } from './dispatch/calls';
import { extraWorkCalls } from './extra-work/calls';
import { geoCalls } from './geo/calls';
import { jobCalls } from './jobs/calls';
import { memberCalls } from './members/calls';
import { moderationCalls } from './moderation/calls';
import { paymentCalls } from './payments/calls';
import { priceListCalls } from './price-list/calls';
import { privacyCalls } from './privacy/calls';
import { providerCalls } from './providers/calls';
import { receiptCalls } from './receipts/calls';
import { requestCalls } from './requests/calls';
import { reviewCalls } from './reviews/calls';
import { schedulingCalls } from './scheduling/calls';
import { shopCalls } from './shops/calls';
import { tireCalls } from './tires/calls';
import { vehicleCalls } from './vehicles/calls';
import { verificationCalls } from './verification/calls';

/** Every server call, with who may make it and its input and output schemas. */
export const calls = {
  ...accountCalls,
  ...assistantCalls,
  ...autoQuoteCalls,
  ...bookingCalls,
  ...chatCalls,
  ...dispatchCalls,
  ...extraWorkCalls,
  ...geoCalls,
  ...jobCalls,
  ...memberCalls,
  ...moderationCalls,
  ...paymentCalls,
  ...priceListCalls,
  ...privacyCalls,
  ...providerCalls,
  ...receiptCalls,
  ...requestCalls,
  ...reviewCalls,
  ...schedulingCalls,
  ...shopCalls,
  ...tireCalls,
  ...vehicleCalls,
  ...verificationCalls,
};

export type Calls = typeof calls;
export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = z.input<Calls[Name]['input']>;
export type CallOutput<Name extends CallName> = z.output<Calls[Name]['output']>;
