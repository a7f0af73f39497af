import { setTimeout } from 'node:timers/promises';

const FAULTS = ['lostRequest', 'lostReply', 'parallelRepeat'];
const FAULT_PROBABILITY = 0.2;
const MAX_ATTEMPTS = 30;
const MAX_BACKOFF_MS = 20_000;
/** The second is how the emulator reports the lock timeout of a query. */
export const LOCK_TIMEOUT = /ABORTED|Transaction is invalid or closed/;

/** A refusal that a user would see, such as a taken slot. It ends that user's flow. */
class Refusal extends Error {}

export function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

/** Connects one user to the day's current instance, over a network that loses and repeats. */
export function createClient(day, random) {
  async function sendOnce(entryPoint, args) {
    const fault = random.nextBoolean(FAULT_PROBABILITY) ? random.pickItem(FAULTS) : null;
    if (fault) day.countEvent(fault);
    if (fault === 'lostRequest') return null;
    const copies = Array.from({ length: fault === 'parallelRepeat' ? 2 : 1 }, () =>
      day.sendRequest(entryPoint, args),
    );
    const replies = await Promise.all(copies.map(async (copy) => checkReply(await copy)));
    return fault === 'lostReply' ? null : replies[0];
  }

  /** Lock contention is the only failure, other than a refusal, that the day allows. */
  async function checkReply(reply) {
    if (!reply?.error || reply.error.name === 'DomainError') return reply;
    if (!LOCK_TIMEOUT.test(reply.error.stack)) throw new Error(reply.error.stack);
    day.countEvent('lockTimeout');
    // The emulator ends a deadlock only by timeout, so rivals who retry together meet again.
    await setTimeout(random.nextInteger(MAX_BACKOFF_MS));
    return null;
  }

  /** Retries with the same arguments until a reply arrives, as a user would. */
  async function sendUntilAnswered(entryPoint, args) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const reply = await sendOnce(entryPoint, args);
      if (!reply) continue;
      if (!reply.error) return reply.output;
      day.countEvent(reply.error.code);
      throw new Refusal(reply.error.code);
    }
    throw new Error(
      `${entryPoint} ${JSON.stringify(args)} got no reply in ${MAX_ATTEMPTS} attempts.`,
    );
  }

  async function call(user, name, input) {
    const output = await sendUntilAnswered('callAs', [user, name, input]);
    day.countEvent(name);
    return output;
  }

  return { call, sendOnce, sendUntilAnswered };
}
