import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema, instantSchema } from '../common/schemas';
import { inviteCodeSchema } from './invite';

export const memberCalls = {
  createInvite: {
    access: 'admin',
    input: z.object({ idempotencyKey: idSchema }),
    output: z.object({ code: z.string(), expiresAt: instantSchema }),
  },
  listInvites: {
    access: 'admin',
    input: emptySchema,
    output: z.object({
      invites: z.array(
        z.object({ id: idSchema, codeEnding: z.string(), expiresAt: instantSchema }),
      ),
    }),
  },
  withdrawInvite: { access: 'admin', input: z.object({ inviteId: idSchema }), output: emptySchema },
  joinShop: {
    access: 'user',
    input: z.object({ code: inviteCodeSchema }),
    output: z.object({ shopName: z.string() }),
  },
  setMemberRole: {
    access: 'admin',
    input: z.object({ uid: idSchema, role: z.enum(['fitter', 'admin']) }),
    output: emptySchema,
  },
  removeMember: { access: 'admin', input: z.object({ uid: idSchema }), output: emptySchema },
  leaveShop: { access: 'member', input: emptySchema, output: emptySchema },
} as const satisfies CallDefinitions;
