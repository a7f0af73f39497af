import type { accountCalls } from '@/domain/account/calls';
import type { Handlers } from '../core/handlers';
import { sendCode } from './send-code';
import { setContact } from './set-contact';
import { signIn } from './sign-in';
import { syncAccount } from './sync-account';

export const accountHandlers: Handlers<typeof accountCalls> = {
  getCapabilities: async ({ sms, gateway }) => ({
    hasSms: sms !== null,
    hasPaymentGateway: gateway !== null,
  }),
  sendCode,
  signIn,
  setContact,
  syncAccount,
};
