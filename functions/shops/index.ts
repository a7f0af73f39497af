import type { shopCalls } from '@/domain/shops/calls';
import type { Handlers } from '../core/handlers';
import { removeMember } from '../members/remove-member';
import { createShop } from './create-shop';
import { updateShopDetails } from './update-shop-details';

export const shopHandlers: Handlers<typeof shopCalls> = {
  createShop,
  updateShopDetails,
  async closeShop(context) {
    await removeMember(context, { shopId: context.shopId, uid: context.uid, canCloseShop: true });
    return {};
  },
};
