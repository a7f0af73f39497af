import { TARGET_BY_NOTICE_KIND } from '@/domain/notices/notice';
import { customer, fitter, NOW, shop } from './accounts';
import { bookedJob, completedJob } from './jobs';

const subject = { requestId: null, jobId: bookedJob.id };

export const messages = [
  { side: 'customer', senderId: customer.id, memberName: '', body: 'The gate code is 4412' },
  { side: 'shop', senderId: fitter.id, memberName: fitter.name, body: 'See you tomorrow' },
].map((message, index) => ({
  ...message,
  ...subject,
  id: `message-${index}`,
  sequence: index + 1,
  at: NOW,
}));

export const thread = {
  ...subject,
  id: bookedJob.threadId,
  customerId: customer.id,
  customerName: customer.name,
  shopId: shop.id,
  shopName: shop.name,
  category: bookedJob.category,
  messageCount: messages.length,
  lastMessageAt: NOW,
  lastMessage: { side: 'shop', excerpt: 'See you tomorrow', at: NOW },
  customerUnreadCount: 1,
  shopUnreadCount: 0,
};

export const notices = Object.keys(TARGET_BY_NOTICE_KIND)
  .filter((kind) => kind.startsWith('booking_'))
  .map((kind) => ({
    id: kind,
    kind,
    targetId: bookedJob.id,
    shopId: null,
    values: { ...bookedJob, name: shop.name },
    isRead: false,
    at: NOW,
  }));

export const review = {
  id: completedJob.id,
  shopId: shop.id,
  shopName: shop.name,
  author: { id: customer.id, firstName: 'Dana' },
  category: completedJob.category,
  rating: 4,
  text: 'On time and tidy',
  reply: null,
  createdAt: NOW,
};

export const block = {
  id: 'block',
  owner: { type: 'user', id: customer.id },
  target: { type: 'shop', id: 'other-shop' },
  partyKeys: ['user:customer', 'shop:other-shop'],
  targetName: 'Eastside Wheels',
  at: NOW,
};
