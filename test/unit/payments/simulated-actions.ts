import { buildTestCard, TEST_CARD_NAMES } from '@/dev/payments/test-cards';
import { isJobActive } from '@/domain/jobs/job-work';
import { abandonBookingHold } from '@/domain/payments/booking-hold';
import { requestRefund } from '@/domain/payments/refunds';
import { coverJobWithCard, placeBookingHold } from '@/functions/payments/engine/card-holds';
import {
  receiveEvent,
  reconcileLedger,
  refreshLedger,
} from '@/functions/payments/engine/reconcile';
import { startPayPageAttempt, startTapAttempt } from '@/functions/payments/engine/start-attempt';
import { waitRandomTicks } from './faults';

const PAY_PAGE = {
  method: 'link',
  collectorId: 'fitter',
  description: 'Job',
  language: 'en',
  returnUrl: 'https://lugline.example',
};

/** Creates what customers, fitters, admins and the processor can do. Each takes one invocation's services. */
export function createActions(system, random, delayedRequests) {
  const { clock, processor, records, terms } = system;
  const sentEvents = [];
  const pickCardName = () =>
    random.nextBoolean(0.6) ? 'approved' : random.pickItem(TEST_CARD_NAMES);
  const pickCard = () => buildTestCard(pickCardName(), random.nextBoolean(0.7));

  async function presentCard(paymentId) {
    await waitRandomTicks(random);
    await Promise.allSettled([processor.presentCard(paymentId, pickCardName())]);
  }

  async function changeJob(services, changes) {
    await waitRandomTicks(random);
    if (changes.status && !isJobActive(records.job)) return;
    system.changeJob(changes);
    await refreshLedger(services, terms.id);
  }

  async function bookWithCard(services) {
    await placeBookingHold(services, terms, pickCard());
    await waitRandomTicks(random);
    const outcome = random.pickItem(['booked', 'booked', 'booked', 'slotTaken', 'crashed']);
    if (outcome === 'booked') system.createJob('in_app');
    if (outcome === 'slotTaken') await reconcileLedger(services, terms.id, abandonBookingHold);
  }

  async function payByTap(services) {
    await presentCard(await startTapAttempt(services, terms, 'fitter'));
    await refreshLedger(services, terms.id);
  }

  async function payByLink(services) {
    const paymentId = (await startPayPageAttempt(services, terms, PAY_PAGE)).split('/').at(-1);
    if (random.nextBoolean(0.2)) return delayedRequests.push(() => presentCard(paymentId));
    await presentCard(paymentId);
    await deliverEvents(services);
  }

  /** Picks from every event so far, so that events come late, twice, out of order or never. */
  async function deliverEvents(services) {
    for (const id of [...processor.paymentsById.keys()])
      sentEvents.push(...(await processor.takeEvents(id)));
    for (let count = Math.min(3, sentEvents.length); count > 0; count--) {
      await receiveEvent(services, random.pickItem(sentEvents));
    }
  }

  function refundPayment(services) {
    // Few IDs, so that some requests are repeats.
    const divisor = 1 + random.nextInteger(3);
    const amountCents = Math.ceil(terms.amountCents / divisor);
    return reconcileLedger(services, terms.id, (ledger, now) =>
      requestRefund(ledger, { id: `refund-${divisor}`, amountCents, note: 'Goodwill' }, now),
    );
  }

  const jobActions = {
    payByTap,
    payByLink,
    deliverEvents,
    refundPayment,
    payByCard: (services) => coverJobWithCard(services, terms, pickCard()),
    completeJob: (services) => changeJob(services, { status: 'completed' }),
    cancelJob: (services) => changeJob(services, { status: 'cancelled' }),
    // An offline fitter takes cash without knowing what the server knows.
    syncCash: (services) =>
      changeJob(services, { cashReport: { fitterId: 'fitter', at: clock.now } }),
    deliverDelayedRequest: () => Promise.allSettled([delayedRequests.shift()?.()]),
    runSweep: system.runSweep,
  };
  return { bookWithCard, jobActions };
}
