import { randomUUID } from 'node:crypto';
import { serializeTerms } from '@/domain/auto-quotes/rule';

/** By default: a brake repair on the customer's default car, at a shop near 78745. */
export function buildRequestInput(customer, overrides = {}) {
  return {
    requestId: randomUUID(),
    category: 'brakes',
    symptoms: ['squeal'],
    positions: ['front'],
    faultCodes: [],
    answers: { pedal_feel: 'as_usual' },
    urgent: false,
    summary: 'The front brakes squeal.',
    transcript: 'The front brakes squeal.',
    tires: [],
    vehicleId: customer.defaultVehicleId,
    unsavedVehicle: null,
    zip: '78745',
    installPlace: 'shop',
    targetShopId: null,
    ...overrides,
  };
}

/** Sends a request through the real call, and returns its ID. */
export async function sendRequest(server, customer, overrides) {
  const input = buildRequestInput(customer, overrides);
  await server.call(customer, 'createRequest', input);
  return input.requestId;
}

/** Quotes $240 through the real call, in the earliest slot at or after `notBefore`. Returns the terms. */
export async function sendQuote(server, member, requestId, { notBefore = 0, ...overrides } = {}) {
  const { installPlace, zip } = await server.readDocument(`requests/${requestId}`);
  const { days } = await server.call(member, 'listSlots', {
    shopId: member.shopId,
    installPlace,
    zip,
    durationMin: 60,
    movedJobId: null,
  });
  const terms = {
    priceCents: 24_000,
    durationMin: 60,
    guaranteeMonths: 12,
    slotStart: days.flatMap((day) => day.slotStarts).find((start) => start >= notBefore),
    note: '',
    ...overrides,
  };
  await server.call(member, 'sendQuote', { ...terms, requestId });
  return terms;
}

/** By default: a tested and enabled rule that quotes $199 for brakes. */
export async function insertRule({ db }, shopId, { isTested = true, ...overrides } = {}) {
  const rule = {
    id: randomUUID(),
    shopId,
    category: 'brakes',
    sizePattern: '*',
    zips: [],
    basePriceCents: 19_900,
    perKmCents: 0,
    maxKm: 40,
    durationMin: 60,
    guaranteeMonths: 12,
    note: 'Front pads',
    enabled: isTested,
    ...overrides,
  };
  await db
    .doc(`shops/${shopId}/autoQuoteRules/${rule.id}`)
    .set(isTested ? { ...rule, testedTerms: serializeTerms(rule) } : rule);
  return rule;
}
