import type { Profile } from '../account/profile';
import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { Notice } from './notice';

export type NoticeChannel = keyof Profile['noticeChannels'];

export const NOTICE_CHANNELS: NoticeChannel[] = ['email', 'sms'];

/** A notice that has yet to reach `uid` by `channels`. */
export interface Delivery {
  uid: string;
  notice: Notice;
  channels: NoticeChannel[];
}

export interface QueuedDelivery extends Delivery {
  id: string;
  queuedAt: Instant;
}

export const QUEUED_DELIVERIES_PATH: CollectionPath<QueuedDelivery> = 'queuedDeliveries';
