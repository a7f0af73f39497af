import type { memberCalls } from '@/domain/members/calls';
import type { Handlers } from '../core/handlers';
import { createInvite, listInvites, withdrawInvite } from './invites';
import { joinShop } from './join-shop';
import { removeMember } from './remove-member';
import { setMemberRole } from './set-member-role';

export const memberHandlers: Handlers<typeof memberCalls> = {
  createInvite,
  listInvites,
  withdrawInvite,
  joinShop,
  setMemberRole,
  async removeMember(context, { uid }) {
    await removeMember(context, { shopId: context.shopId, uid });
    return {};
  },
  async leaveShop(context) {
    await removeMember(context, { shopId: context.shopId, uid: context.uid });
    return {};
  },
};
