import type { tireCalls } from '@/domain/tires/calls';
import type { Handlers } from '../core/handlers';
import { searchTires } from './search-tires';

export const tireHandlers: Handlers<typeof tireCalls> = { searchTires };
