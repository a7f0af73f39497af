import type { reviewCalls } from '@/domain/reviews/calls';
import type { Handlers } from '../core/handlers';
import { replyToReview } from './reply-to-review';
import { submitReview } from './submit-review';

export const reviewHandlers: Handlers<typeof reviewCalls> = { submitReview, replyToReview };
