import type { moderationCalls } from '@/domain/moderation/calls';
import type { Handlers } from '../core/handlers';
import { blockAuthor, removeBlock } from './blocks';
import { reportContent } from './report-content';

export const moderationHandlers: Handlers<typeof moderationCalls> = {
  reportContent,
  blockAuthor,
  removeBlock,
};
