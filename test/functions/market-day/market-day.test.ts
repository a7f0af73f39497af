import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/domain/common/time';
import { checkBookingInvariants, checkBookingNotices, checkSettlement } from './invariants';
import { LOCK_TIMEOUT } from './network';
import { runMarketDay } from './run-market-day';

const SIZES = {
  small: { driverCount: 9, shopCount: 3, timeout: 3 * MINUTE_MS },
  full: { driverCount: 200, shopCount: 20, timeout: 30 * MINUTE_MS },
};
const { driverCount, shopCount, timeout } = SIZES[process.env.MARKET_DAY_SIZE ?? 'small'];
const seed = Number(process.env.MARKET_DAY_SEED ?? 1);

test(
  `a market day of ${driverCount} drivers and ${shopCount} shops keeps every invariant (seed ${seed})`,
  { timeout },
  async () => {
    const day = await runMarketDay({
      seed,
      driverCount,
      shopCount,
      onCrash: checkBookingInvariants,
    });
    if (process.env.MARKET_DAY_SIZE) console.log(day.eventCounts);

    await checkBookingInvariants(day);
    await checkSettlement(day);
    await checkBookingNotices(day);
    expect(day.logLines.filter((line) => !LOCK_TIMEOUT.test(line))).toEqual([]);

    // A day on which nothing happened would keep every invariant too.
    expect(day.expectedFieldsByJobId.size).toBeGreaterThan(driverCount / 2);
    for (const fault of ['lostRequest', 'lostReply', 'parallelRepeat', 'abandonedRequest']) {
      expect(day.eventCounts[fault], fault).toBeGreaterThan(0);
    }
  },
);
