import type { chatCalls } from '@/domain/chat/calls';
import type { Handlers } from '../core/handlers';
import { markThreadRead } from './mark-thread-read';
import { openThread } from './open-thread';
import { sendMessage } from './send-message';

export const chatHandlers: Handlers<typeof chatCalls> = { openThread, sendMessage, markThreadRead };
