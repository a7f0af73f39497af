import { randomUUID } from 'node:crypto';
import { insertCustomer, insertShop, insertTirePrices } from '@/dev/sample-data/insert-records';
import { createBookingLines } from '@/domain/bookings/bookable-work';
import { sumPriceLines } from '@/domain/bookings/price-lines';

/** Inserts a one-person shop with one tire price, and a returning customer in its coverage. */
export async function insertMarket({ context }, { shop: shopFields, price: priceFields } = {}) {
  const [{ shop, admin }, { customer, vehicle }] = await Promise.all([
    insertShop(context, shopFields),
    insertCustomer(context),
  ]);
  const [price] = await insertTirePrices(context, shop.id, [{ ...priceFields }]);
  return { shop, admin, customer, vehicle, price };
}

/**
 * Builds the input that checkout would send. By default: four of `price`, at the customer's home,
 * in the earliest free slot at or after `notBefore`, paid on the day.
 */
export async function buildBookingInput(server, { customer, shop, price }, overrides = {}) {
  const {
    quantity = 4,
    notBefore = 0,
    installPlace = 'home',
    item = { kind: 'tires', tires: [{ tireSize: price.tireSize, priceId: price.id, quantity }] },
    ...fields
  } = overrides;
  const address = customer.addresses.home ?? { street: '4500 Manchaca Rd', zip: '78745' };
  const { work } = await server.call(customer, 'previewBooking', { shopId: shop.id, item });
  const { days } = await server.call(customer, 'listSlots', {
    shopId: shop.id,
    installPlace,
    zip: address.zip,
    durationMin: work.terms.durationMin,
    movedJobId: null,
  });
  return {
    key: randomUUID(),
    shopId: shop.id,
    item,
    installPlace,
    address: installPlace === 'shop' ? null : address,
    point: null,
    slotStart: days.flatMap((day) => day.slotStarts).find((start) => start >= notBefore),
    vehicleId: customer.defaultVehicleId,
    plate: null,
    wheelLockKey: 'unknown',
    accessNotes: '',
    card: null,
    shownTotalCents: sumPriceLines(createBookingLines(work, installPlace)),
    ...fields,
  };
}

/** Books through the real call, and returns the job. */
export async function bookJob(server, market, overrides) {
  const input = await buildBookingInput(server, market, overrides);
  const { jobId } = await server.call(market.customer, 'createBooking', input);
  return server.readDocument(`jobs/${jobId}`);
}

/** Returns the `stock` and `reserved` counts of `price`. */
export async function readStock(server, { shopId, tireSize, id }) {
  const group = await server.readDocument(
    `shops/${shopId}/tirePrices/${tireSize.replace('/', '-')}`,
  );
  return { stock: group.prices[id].stock, reserved: group.prices[id].reserved };
}
