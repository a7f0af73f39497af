import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../common/time';
import { createOpenState, getAnswerState, getQuoteState, getRequestStatus } from './request-state';

const SHOP_IDS = ['first', 'second', 'third'];
const OPEN_REQUEST = createOpenState(SHOP_IDS, 0);
const instant = fc.integer({ min: 1, max: 200 * HOUR_MS });

test('the stored status is current until nextLapseAt', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ slotStart: instant })), (quotes) => {
      const request = { ...OPEN_REQUEST, ...getQuoteState(OPEN_REQUEST, quotes, 0) };
      expect(getRequestStatus(request, request.nextLapseAt - 1)).toBe(request.status);
    }),
  );
});

test("a request holds only each shop's latest answer", () => {
  const answer = fc.record({
    shopId: fc.constantFrom(...SHOP_IDS),
    status: fc.constantFrom('open', 'quoted', 'passed'),
  });
  fc.assert(
    fc.property(fc.array(answer), (answers) => {
      let request = OPEN_REQUEST;
      for (const { shopId, status } of answers) {
        const quote = {
          shopId,
          priceCents: 100,
          slotStart: 1,
          status: status === 'quoted' ? 'sent' : 'withdrawn',
        };
        request = { ...request, ...getAnswerState(request, { shopId, status, quote }, 0) };
      }
      const listShopIds = (status) =>
        SHOP_IDS.filter(
          (shopId) => answers.findLast((other) => other.shopId === shopId)?.status === status,
        );
      expect(request.sentQuotes.map((quote) => quote.shopId).sort()).toEqual(listShopIds('quoted'));
      expect([...request.passedShopIds].sort()).toEqual(listShopIds('passed'));
    }),
  );
});

test.each(['accepted', 'cancelled'])('a request that is %s never expires', (status) => {
  expect(getRequestStatus({ ...OPEN_REQUEST, status }, 100 * HOUR_MS)).toBe(status);
});
