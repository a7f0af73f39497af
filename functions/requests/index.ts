import type { requestCalls } from '@/domain/requests/calls';
import type { Handlers } from '../core/handlers';
import { passLead, sendQuote, withdrawQuote } from './answer-lead';
import { attachRequestPhotos } from './attach-photos';
import { cancelRequest } from './cancel-request';
import { createRequest } from './create-request';
import { countRecipients } from './recipients';
import { resendRequest } from './resend-request';

export const requestHandlers: Handlers<typeof requestCalls> = {
  countRecipients,
  createRequest,
  attachRequestPhotos,
  cancelRequest,
  resendRequest,
  sendQuote,
  withdrawQuote,
  passLead,
};
