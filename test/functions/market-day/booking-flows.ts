// How a driver comes to a booking. Each flow takes a `visit`: the day, a driver, their client and
// their random generator.
import { randomUUID } from 'node:crypto';
import { buildTestCard } from '@/dev/payments/test-cards';
import { getFittingDurationMin } from '@/domain/tires/tire-set';
import { buildRequestInput } from '../../support/requests';
import { TEST_START_TIME } from '../../support/server';
import { TIRE_SIZE, ZIP } from './market';
import { ignoreRefusal } from './network';

const QUOTED_DURATION_MIN = 60;
/** Everyone wants one of tomorrow's first slots, so that they compete. */
const POPULAR_SLOT_COUNT = 3;
const CARD_NAMES = ['approved', 'approved', 'approved', 'declined', 'declinedOnCapture'];

export async function pickSlot({ client, random }, user, need) {
  const { days } = await client.call(user, 'listSlots', { zip: ZIP, movedJobId: null, ...need });
  const slotStarts = days.flatMap((day) => day.slotStarts);
  return random.pickItem(slotStarts.slice(0, POPULAR_SLOT_COUNT));
}

async function checkOut({ day, driver, client, random, paysByCard }, terms) {
  const shop = day.shops.find(({ id }) => id === terms.shopId);
  const key = randomUUID();
  day.shownCentsByKey.set(key, terms.shownTotalCents);
  const { jobId } = await client.call(driver, 'createBooking', {
    ...terms,
    key,
    // The job stores no key, so this note ties it to its checkout.
    accessNotes: key,
    address: terms.installPlace === 'shop' ? null : { street: driver.street, zip: ZIP },
    point: null,
    vehicleId: driver.defaultVehicleId,
    plate: null,
    wheelLockKey: 'unknown',
    card: paysByCard || !shop.payOnDayAllowed ? buildTestCard(random.pickItem(CARD_NAMES)) : null,
  });
  day.expectedFieldsByJobId.set(jobId, { status: 'booked', slotStart: terms.slotStart });
  return { shop, job: await day.server.readDocument(`jobs/${jobId}`) };
}

export async function bookTires(visit) {
  const { driver, client, random } = visit;
  const tires = [{ tireSize: TIRE_SIZE, quantity: random.pickItem([2, 4]) }];
  const installPlace = random.pickItem(['home', 'shop']);
  const { offers } = await client.call(driver, 'searchTires', {
    tires,
    installPlace,
    zip: ZIP,
    shopId: null,
  });
  if (offers.length === 0) return bookQuote(visit);

  const offer = random.pickItem(offers);
  const need = { shopId: offer.shop.id, installPlace };
  return checkOut(visit, {
    ...need,
    item: { kind: 'tires', tires: offer.tires },
    slotStart: await pickSlot(visit, driver, {
      ...need,
      durationMin: getFittingDurationMin(tires),
    }),
    shownTotalCents: offer.totalCents,
  });
}

async function quoteRequest(visit, { id: shopId, fitter }, { requestId, installPlace }) {
  const durationMin = QUOTED_DURATION_MIN;
  await visit.client.call(fitter, 'sendQuote', {
    requestId,
    durationMin,
    slotStart: await pickSlot(visit, fitter, { shopId, installPlace, durationMin }),
    priceCents: 15_000 + visit.random.nextInteger(10_000),
    guaranteeMonths: 12,
    note: '',
  });
}

/** The driver types their contact details everywhere, and then accepts two quotes at once. */
export async function bookQuote(visit) {
  const { day, driver, client, random } = visit;
  const text = `The brakes squeal. Call ${driver.phone} or write to ${driver.email}`;
  const installPlace = random.pickItem(['home', 'shop']);
  const request = buildRequestInput(driver, { summary: text, transcript: text, installPlace });
  const { requestId } = request;
  await client.call(driver, 'createRequest', request);

  const shop = random.pickItem(day.shops);
  const message = {
    threadId: `${requestId}~${shop.id}`,
    messageId: randomUUID(),
    body: text,
    at: TEST_START_TIME,
  };
  await client.call(driver, 'sendMessage', message);
  await quoteRequest(visit, shop, request).catch(ignoreRefusal);

  const quotes = await day.server.readCollection(`requests/${requestId}/quotes`);
  const ownQuotes = quotes.filter(({ shopId }) => shopId === shop.id);
  const otherQuote = random.pickItem(quotes.filter(({ shopId }) => shopId !== shop.id));
  const bookings = await Promise.all(
    ownQuotes.concat(otherQuote ?? []).map(({ shopId, slotStart, priceCents }) =>
      checkOut(visit, {
        shopId,
        item: { kind: 'quote', requestId },
        installPlace,
        slotStart,
        shownTotalCents: priceCents,
      }).catch(ignoreRefusal),
    ),
  );
  return bookings.find(Boolean);
}
