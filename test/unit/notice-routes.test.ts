import { expect, test } from 'vitest';
import { isNoticeShownBy } from '@/app/navigation/notice-routes';

function buildNotice(kind, overrides) {
  return { kind, targetId: 'job', shopId: null, ...overrides };
}

const BOOKING_ROUTE = { name: 'Booking', params: { jobId: 'job' } };

test("a booking's screen shows its own notices and not another booking's", () => {
  expect(isNoticeShownBy(buildNotice('refund'), BOOKING_ROUTE)).toBe(true);
  expect(isNoticeShownBy(buildNotice('refund', { targetId: 'other' }), BOOKING_ROUTE)).toBe(false);
});

test("a booking's screen does not show the message of the thread that shares its ID", () => {
  expect(isNoticeShownBy(buildNotice('message'), BOOKING_ROUTE)).toBe(false);
});

test('a tab shows a new quote, but not an offer that needs an answer', () => {
  expect(isNoticeShownBy(buildNotice('new_quote'), { name: 'MyJobs' })).toBe(true);
  expect(isNoticeShownBy(buildNotice('extra_work_offered'), { name: 'MyJobs' })).toBe(false);
});

test("the shop's reviews screen shows the review of any job", () => {
  const notice = buildNotice('new_review', { shopId: 'shop' });
  expect(isNoticeShownBy(notice, { name: 'ShopReviews' })).toBe(true);
});
