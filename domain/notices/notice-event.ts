import type { ChatMessage, Thread } from '../chat/thread';
import type { Job } from '../jobs/job';
import type { RequestCategory } from '../requests/categories';

interface RequestEvent {
  requestId: string;
  category: RequestCategory;
}

/** Something that happened. `key` tells one occurrence from the next where it can happen twice. */
export type NoticeEvent =
  | (RequestEvent & { kind: 'new_lead'; shopIds: string[]; zip: string; key: string })
  | (RequestEvent & {
      kind: 'new_quote';
      customerId: string;
      shopId: string;
      shopName: string;
      amountCents: number;
    })
  | (RequestEvent & { kind: 'request_expired'; customerId: string; key: string })
  | { kind: 'verification_decided'; shopId: string; isApproved: boolean; key: string }
  | MessageEvent
  | JobEvent;

export interface MessageEvent {
  kind: 'message';
  thread: Thread;
  /** As stored, and so already masked where the thread requires it. */
  message: ChatMessage;
  /** The fitter assigned to the thread's job. */
  fitterId: string | null;
  isInAppOnly: boolean;
}

/** `job` is the job after the change. */
export type JobEvent = { job: Job } & (
  | { kind: 'booking_made' | 'booking_moved' | 'booking_cancelled' | 'reminder' }
  | { kind: 'job_assigned' | 'fitter_on_the_way' | 'job_completed' | 'review_reply' }
  | { kind: 'payment_declined'; key: string }
  | { kind: 'extra_work_offered' | 'refund'; key: string; amountCents: number }
  | { kind: 'extra_work_answered'; key: string; amountCents: number; isAccepted: boolean }
  | { kind: 'new_review'; rating: number }
);
