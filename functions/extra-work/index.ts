import type { extraWorkCalls } from '@/domain/extra-work/calls';
import type { Handlers } from '../core/handlers';
import { acceptExtraWork } from './accept-extra-work';
import { declineExtraWork, withdrawExtraWork } from './close-extra-quote';
import { offerExtraWork } from './offer-extra-work';

export const extraWorkHandlers: Handlers<typeof extraWorkCalls> = {
  offerExtraWork,
  withdrawExtraWork,
  acceptExtraWork,
  declineExtraWork,
};
