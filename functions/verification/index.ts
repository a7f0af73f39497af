import type { verificationCalls } from '@/domain/verification/calls';
import type { Handlers } from '../core/handlers';

export const verificationHandlers: Handlers<typeof verificationCalls> = {};
