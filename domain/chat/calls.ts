import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema, instantSchema, messageSchema } from '../common/schemas';
import { threadIdSchema } from './thread';

const threadInputSchema = z.object({ threadId: threadIdSchema });

export const chatCalls = {
  openThread: { access: 'user', input: threadInputSchema, output: emptySchema },
  sendMessage: {
    access: 'user',
    input: threadInputSchema.extend({
      messageId: idSchema,
      body: messageSchema,
      at: instantSchema,
      /** The device's clock at sending, which corrects `at`. Null takes that clock as right. */
      sentAt: instantSchema.nullable().default(null),
    }),
    output: emptySchema,
  },
  markThreadRead: { access: 'user', input: threadInputSchema, output: emptySchema },
} as const satisfies CallDefinitions;
