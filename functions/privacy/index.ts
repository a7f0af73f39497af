import type { privacyCalls } from '@/domain/privacy/calls';
import type { Handlers } from '../core/handlers';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';

export const privacyHandlers: Handlers<typeof privacyCalls> = { exportAccount, deleteAccount };
