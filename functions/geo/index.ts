import type { geoCalls } from '@/domain/geo/calls';
import type { Handlers } from '../core/handlers';

export const geoHandlers: Handlers<typeof geoCalls> = {};
