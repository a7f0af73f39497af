import type { providerCalls } from '@/domain/providers/calls';
import type { Handlers } from '../core/handlers';
import { findProviders } from './find-providers';

export const providerHandlers: Handlers<typeof providerCalls> = { findProviders };
