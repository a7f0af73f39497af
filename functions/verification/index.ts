import type { verificationCalls } from '@/domain/verification/calls';
import type { Handlers } from '../core/handlers';
import { submitVerification, withdrawVerification } from './submission';

export const verificationHandlers: Handlers<typeof verificationCalls> = {
  submitVerification,
  withdrawVerification,
};
