import { AccountScreen } from '../../account/AccountScreen';
import { BlockedScreen } from '../../account/BlockedScreen';
import { ChatScreen } from '../../account/ChatScreen';
import { NoticesScreen } from '../../account/NoticesScreen';
import { ReceiptScreen } from '../../account/ReceiptScreen';

export const accountRoutes = {
  Account: { screen: AccountScreen, linking: 'account' },
  Blocked: { screen: BlockedScreen, linking: 'account/blocked' },
  Chat: { screen: ChatScreen, linking: 'chat/:threadId' },
  Notices: { screen: NoticesScreen, linking: 'notifications' },
  Receipt: { screen: ReceiptScreen, linking: 'receipts/:jobId' },
};
