import type { reviewCalls } from '@/domain/reviews/calls';
import type { Handlers } from '../core/handlers';

export const reviewHandlers: Handlers<typeof reviewCalls> = {};
