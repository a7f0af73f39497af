import { z } from 'zod';
import type { ChatSide, ThreadSubject } from '../chat/thread';
import { idSchema } from '../common/schemas';

export const partySchema = z.object({ type: z.enum(['user', 'shop']), id: idSchema });

/** A person or a shop. */
export type Party = z.infer<typeof partySchema>;

export function getPartyKey({ type, id }: Party): string {
  return `${type}-${id}`;
}

export function getThreadParty(thread: ThreadSubject, side: ChatSide): Party {
  return side === 'customer'
    ? { type: 'user', id: thread.customerId }
    : { type: 'shop', id: thread.shopId };
}
