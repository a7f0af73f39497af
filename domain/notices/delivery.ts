import type { Profile } from '../account/profile';
import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { Notice } from './notice';

export type NoticeChannel = keyof Profile['noticeChannels'];

export const NOTICE_CHANNELS: NoticeChannel[] = ['email', 'sms'];

/** A notice, or the receipt of a job, that has yet to reach `uid` by `channels`. */
export type Delivery = {
  id: string;
  uid: string;
  channels: NoticeChannel[];
  queuedAt: Instant;
} & ({ notice: Notice } | { receiptJobId: string });

export const QUEUED_DELIVERIES_PATH: CollectionPath<Delivery> = 'queuedDeliveries';
