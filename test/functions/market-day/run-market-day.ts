import { onTestFinished } from 'vitest';
import { createDevProcessor } from '@/dev/payments/dev-processor';
import { HOUR_MS } from '@/domain/common/time';
import { SWEEP_DELAY_MS } from '@/functions/core/sweep-task';
import { createRandom } from '../../support/random';
import { createTestServer } from '../../support/server';
import { bookQuote, bookTires } from './booking-flows';
import { startInstance } from './instance';
import { JOB_FLOWS } from './job-flows';
import { insertMarket } from './market';
import { createClient, ignoreRefusal } from './network';

const MAX_BOOKING_ATTEMPTS = 4;
/** A driver causes 10 to 15 requests in all. */
const REQUESTS_PER_DRIVER_BEFORE_CRASH = 5;

async function runVisit(day, driver, index, seed) {
  const random = createRandom(seed * 1000 + index);
  const { runFlow, paysByCard } = JOB_FLOWS[index % JOB_FLOWS.length];
  const visit = { day, driver, random, paysByCard, client: createClient(day, random) };
  const book = index % 2 === 0 ? bookTires : bookQuote;
  for (let attempt = 0; attempt < MAX_BOOKING_ATTEMPTS; attempt++) {
    const booking = await book(visit).catch(ignoreRefusal);
    if (booking) return runFlow(visit, booking).catch(ignoreRefusal);
  }
}

/**
 * Starts every driver at once. Midway, the functions are killed, `onCrash` inspects what they left,
 * and a new instance takes over. `seed` fixes the choices and the faults, but not their timing.
 */
export async function runMarketDay({ seed, driverCount, shopCount, onCrash }) {
  const server = createTestServer();
  const { context, clock } = server;
  const logLines = [];
  const [firstInstance, secondInstance] = [1, 2].map(() => {
    const instance = startInstance(server, (line) => logLines.push(line));
    onTestFinished(instance.stop);
    return instance;
  });

  let currentInstance = Promise.resolve(firstInstance);
  let concurrentSweep;
  async function restartFunctions() {
    day.eventCounts.abandonedRequest = await firstInstance.crash();
    await onCrash(day);
    concurrentSweep = secondInstance.sendRequest('runSweep', []);
    return secondInstance;
  }

  const day = {
    ...(await insertMarket(context, { driverCount, shopCount })),
    server,
    logLines,
    processor: createDevProcessor(context.db, context.getNow),
    /** What each checkout showed, by its key; for extra work, by its job's ID. */
    shownCentsByKey: new Map(),
    /** What the users were told, or sent, about each job. */
    expectedFieldsByJobId: new Map(),
    eventCounts: {},
    countEvent(name) {
      day.eventCounts[name] = (day.eventCounts[name] ?? 0) + 1;
    },
    async sendRequest(entryPoint, args) {
      day.countEvent('request');
      if (day.eventCounts.request === driverCount * REQUESTS_PER_DRIVER_BEFORE_CRASH) {
        currentInstance = currentInstance.then(restartFunctions);
      }
      return (await currentInstance).sendRequest(entryPoint, args);
    },
  };

  await Promise.all(day.drivers.map((driver, index) => runVisit(day, driver, index, seed)));
  await concurrentSweep;

  clock.now += SWEEP_DELAY_MS;
  await secondInstance.sendRequest('runSweep', []);
  // Long enough for every abandoned checkout and open payment to time out.
  clock.now += 2 * HOUR_MS;
  await secondInstance.sendRequest('runSweep', []);
  return day;
}
