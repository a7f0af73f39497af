const FAULT_PROBABILITY = 0.08;
const CRASH_PROBABILITY = 0.4;
const MAX_DELAY_TICKS = 12;

export class InjectedFault extends Error {}

/** Yields a random number of microtasks, which interleaves concurrent calls. */
export async function waitRandomTicks(random) {
  for (let count = random.nextInteger(MAX_DELAY_TICKS); count > 0; count--) await null;
}

/**
 * Wraps `services` for one server invocation. Every gateway and database call can fail before or
 * after it takes effect. A fault may also crash the invocation, after which none of its calls runs.
 * A gateway request that failed early goes into `delayedRequests`, to reach the processor later.
 */
export function injectFaults(services, { random, delayedRequests, onFault }) {
  let hasCrashed = false;

  async function runFaultPoint(label, onFailure = () => {}) {
    await waitRandomTicks(random);
    if (hasCrashed) throw new InjectedFault('The invocation crashed.');
    if (!random.nextBoolean(FAULT_PROBABILITY)) return;
    hasCrashed = random.nextBoolean(CRASH_PROBABILITY);
    onFault(label);
    onFailure();
    throw new InjectedFault(label);
  }

  function wrapCall(name, call, canBeDelayed = false) {
    return async (...args) => {
      await runFaultPoint(`before ${name}`, () => {
        if (canBeDelayed) delayedRequests.push(() => call(...args));
      });
      const result = await call(...args);
      await runFaultPoint(`after ${name}`);
      return result;
    };
  }

  return {
    ...services,
    gateway: Object.fromEntries(
      Object.entries(services.gateway).map(([name, call]) => [name, wrapCall(name, call, true)]),
    ),
    findLedger: wrapCall('findLedger', services.findLedger),
    updateLedger: wrapCall('updateLedger', services.updateLedger),
    issueReceipt: wrapCall('issueReceipt', services.issueReceipt),
  };
}
