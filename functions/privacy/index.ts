import type { privacyCalls } from '@/domain/privacy/calls';
import type { Handlers } from '../core/handlers';

export const privacyHandlers: Handlers<typeof privacyCalls> = {};
