import { DomainError } from '@/domain/common/domain-error';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { createRandom } from '../../support/random';
import { InjectedFault, injectFaults } from './faults';
import { createPaymentSystem } from './payment-system';
import { createActions } from './simulated-actions';

const MAX_ROUND_COUNT = 6;
const TIME_STEPS_MS = [0, 0, MINUTE_MS, 15 * MINUTE_MS, 5 * HOUR_MS, 6.5 * DAY_MS, 9 * DAY_MS];
/** Three of the sweep's five-minute periods, with no faults and no events. */
const RECOVERY_SWEEP_COUNT = 3;

function isFalselyPaid({ records: { job }, listPayments }) {
  return job?.paymentStatus === 'paid' && !job.cashReport && listPayments('captured').length === 0;
}

/** Runs one job's random history with faults, lets the sweep recover, and returns the end state. */
export async function simulateHistory(seed) {
  const random = createRandom(seed);
  const observed = {
    faults: new Set(),
    unexpectedErrors: [],
    wasFalselyPaid: false,
    hadRace: false,
  };
  const system = createPaymentSystem({
    amountCents: 1000 + random.nextInteger(200_000),
    onCommit: () => {
      observed.wasFalselyPaid ||= isFalselyPaid(system);
      const heldMethods = system.records.ledger.attempts
        .filter(({ id }) => system.processor.paymentsById.get(id).state === 'held')
        .map(({ method }) => method);
      observed.hadRace ||= heldMethods.includes('tap') && heldMethods.includes('link');
    },
  });
  const delayedRequests = [];
  const { bookWithCard, jobActions } = createActions(system, random, delayedRequests);

  function recordError(error) {
    const isInjected = error instanceof InjectedFault || /^The stand-in/.test(error.message);
    if (!isInjected && !(error instanceof DomainError)) observed.unexpectedErrors.push(error);
  }

  function runConcurrently(actions) {
    const services = { ...system.services, logFailure: (_operation, error) => recordError(error) };
    const options = { random, delayedRequests, onFault: (label) => observed.faults.add(label) };
    return Promise.all(
      actions.map((action) => action(injectFaults(services, options)).catch(recordError)),
    );
  }

  function pickRoundActions() {
    if (random.nextBoolean(0.2)) return [jobActions.payByLink, jobActions.payByTap];
    if (random.nextBoolean(0.2)) return [jobActions.runSweep];
    const length = 1 + random.nextInteger(3);
    return Array.from({ length }, () => random.pickItem(Object.values(jobActions)));
  }

  if (random.nextBoolean(0.4)) system.createJob('on_day');
  for (let tryCount = 0; tryCount < 4 && !system.records.job; tryCount++) {
    await runConcurrently(random.nextBoolean(0.4) ? [bookWithCard, bookWithCard] : [bookWithCard]);
  }
  const roundCount = system.records.job ? 1 + random.nextInteger(MAX_ROUND_COUNT) : 0;
  for (let round = 0; round < roundCount; round++) {
    system.clock.now += random.pickItem(TIME_STEPS_MS);
    await runConcurrently(pickRoundActions());
  }

  await Promise.allSettled(delayedRequests.map((sendRequest) => sendRequest()));
  for (let sweep = 0; sweep < RECOVERY_SWEEP_COUNT; sweep++) {
    system.clock.now += 5 * MINUTE_MS;
    await system.runSweep();
  }
  return {
    seed,
    ...observed,
    ...system.records,
    processorPayments: [...system.processor.paymentsById.values()],
  };
}
