import { BlockedScreen } from '../../account/BlockedScreen';
import { ChatScreen } from '../../account/ChatScreen';
import { NoticesScreen } from '../../account/NoticesScreen';
import { MessagesScreen } from '../../fitter/MessagesScreen';
import { ShopReviewsScreen } from '../../office/ShopReviewsScreen';
import { useIsAdmin } from '../access';

export const chatRoutes = {
  Chat: { screen: ChatScreen, linking: 'chat/:threadId' },
  CustomerMessages: { screen: MessagesScreen, linking: 'chats' },
  Notices: { screen: NoticesScreen, linking: 'notifications' },
  Blocked: { screen: BlockedScreen, linking: 'account/blocked' },
  ShopReviews: { screen: ShopReviewsScreen, linking: 'shop/reviews', if: useIsAdmin },
};
