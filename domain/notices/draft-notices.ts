import { getFirstName } from '../account/profile';
import { createExcerpt } from './excerpt';
import type { Notice, NoticeKind, NoticeValues } from './notice';
import type { JobEvent, MessageEvent, NoticeEvent } from './notice-event';

export type Audience =
  | { type: 'user'; uid: string; shopId: string | null }
  /** The shop's admins and one fitter. */
  | { type: 'office'; shopId: string; fitterId: string | null }
  /** Every member in the app, and the admins by mail or SMS too. */
  | { type: 'members'; shopId: string };

export interface NoticeDraft extends Pick<Notice, 'kind' | 'targetId' | 'values'> {
  audience: Audience;
  /** Drafts with the same kind, target and key are one notice. */
  key?: string | number | null;
  isInAppOnly?: boolean;
}

function getCustomerAudience(uid: string): Audience {
  return { type: 'user', uid, shopId: null };
}

function draftJobNotices(event: JobEvent): NoticeDraft[] {
  const { job } = event;
  const { id: targetId, shopId, fitterId, category, reference, slotStart, timeZone } = job;
  const values: NoticeValues = {
    category,
    reference,
    slotStart,
    timeZone,
    amountCents: 'amountCents' in event ? event.amountCents : job.agreedPriceCents,
    ...('rating' in event && { rating: event.rating }),
  };

  function draftForCustomer(kind: NoticeKind, key: NoticeDraft['key'] = null): NoticeDraft {
    const audience = getCustomerAudience(job.customerId);
    return { kind, key, targetId, audience, values: { ...values, name: job.shopName } };
  }

  function draftForShop(kind: NoticeKind, key: NoticeDraft['key'] = null): NoticeDraft {
    const audience: Audience = { type: 'office', shopId, fitterId };
    const name = getFirstName(job.customer.name);
    return { kind, key, targetId, audience, values: { ...values, name } };
  }

  function draftForBoth(kind: NoticeKind, key?: NoticeDraft['key']): NoticeDraft[] {
    return [draftForCustomer(kind, key), draftForShop(kind, key)];
  }

  switch (event.kind) {
    case 'booking_made':
      return [draftForCustomer('booking_confirmed'), draftForShop('booking_received')];
    case 'booking_moved':
      return draftForBoth(event.kind, `${slotStart} ${job.updatedAt}`);
    case 'booking_cancelled':
      return draftForBoth(event.kind);
    case 'payment_declined':
      return draftForBoth(event.kind, event.key);
    case 'job_assigned': {
      if (!fitterId) return [];
      const audience: Audience = { type: 'user', uid: fitterId, shopId };
      return [{ ...draftForShop(event.kind, job.updatedAt), audience }];
    }
    case 'reminder':
    case 'fitter_on_the_way':
    case 'job_completed':
      // These describe the visit, which extra work shares with its parent job.
      return job.parentJobId ? [] : [draftForCustomer(event.kind, slotStart)];
    case 'review_reply':
      return [draftForCustomer(event.kind)];
    case 'extra_work_offered':
    case 'refund':
      return [draftForCustomer(event.kind, event.key)];
    case 'extra_work_answered':
      return [
        draftForShop(event.isAccepted ? 'extra_work_accepted' : 'extra_work_declined', event.key),
      ];
    case 'new_review':
      return [
        { ...draftForShop(event.kind), audience: { type: 'office', shopId, fitterId: null } },
      ];
  }
}

function draftMessageNotice(event: MessageEvent): NoticeDraft {
  const { kind, thread, message, fitterId, isInAppOnly } = event;
  const text = createExcerpt(message.body);
  const { shopId } = thread;
  const draft = { kind, targetId: thread.id, isInAppOnly };
  if (message.side === 'shop') {
    const audience = getCustomerAudience(thread.customerId);
    return { ...draft, audience, values: { name: thread.shopName, text } };
  }
  return {
    ...draft,
    audience: thread.jobId ? { type: 'office', shopId, fitterId } : { type: 'members', shopId },
    values: { name: getFirstName(thread.customerName), text },
  };
}

/** Decides who is told what about an event. */
export function draftNotices(event: NoticeEvent): NoticeDraft[] {
  switch (event.kind) {
    case 'new_lead':
      return event.shopIds.map((shopId) => ({
        kind: event.kind,
        targetId: event.requestId,
        key: event.key,
        audience: { type: 'members', shopId },
        values: { category: event.category, zip: event.zip },
      }));
    case 'new_quote': {
      const { kind, requestId, category, amountCents } = event;
      return [
        {
          kind,
          targetId: requestId,
          key: `${event.shopId} ${amountCents}`,
          audience: getCustomerAudience(event.customerId),
          values: { name: event.shopName, category, amountCents },
        },
      ];
    }
    case 'request_expired':
      return [
        {
          kind: event.kind,
          targetId: event.requestId,
          key: event.key,
          audience: getCustomerAudience(event.customerId),
          values: { category: event.category },
        },
      ];
    case 'verification_decided':
      return [
        {
          kind: event.isApproved ? 'verification_approved' : 'verification_refused',
          targetId: event.shopId,
          key: event.key,
          audience: { type: 'office', shopId: event.shopId, fitterId: null },
          values: {},
        },
      ];
    case 'message':
      return [draftMessageNotice(event)];
    default:
      return draftJobNotices(event);
  }
}
