import { randomUUID } from 'node:crypto';
import { buildTestCard } from '@/dev/payments/test-cards';
import { DEFAULT_WORK_SETTINGS } from '@/domain/shops/work-settings';
import { buildBookingInput } from '../../support/book-job';
import { buildEdits, buildNoteChange } from '../../support/job-edits';
import { buildRequestInput, sendQuote, sendRequest } from '../../support/requests';
import {
  completeWithCash,
  createInvite,
  FREE_SLOT,
  offerExtraWork,
  removeFitter,
  requestCode,
  writeDocument,
} from './fixtures';

const POINT = { lat: 30.2, lon: -97.8 };
const PLACE = { zip: '78745', installPlace: 'shop' };

async function sendOwnRequest({ server, customer }) {
  return { requestId: await sendRequest(server, customer) };
}

async function sendQuotedRequest(scenario) {
  const { requestId } = await sendOwnRequest(scenario);
  await sendQuote(scenario.server, scenario.admin, requestId);
  return { kind: 'quote', requestId };
}

// In every table, a case prepares what its call needs and returns a valid input.

export const PUBLIC_CASES = {
  getCapabilities: () => ({}),
  sendCode: () => ({ contact: 'new@example.com', language: 'en' }),
  signIn: async (scenario) => ({
    ...(await requestCode(scenario)),
    mode: 'customer',
    language: 'en',
  }),
};

/** Calls whose input names no private record. */
export const SIGNED_IN_CASES = {
  setContact: requestCode,
  syncAccount: () => ({}),
  exportAccount: () => ({}),
  deleteAccount: () => ({}),
  getAssistantTurn: () => ({
    transcript: 'The brakes squeal.',
    answers: { pedal_feel: 'as_usual' },
    typedQuestionIds: ['pedal_feel'],
    chosenCategory: 'brakes',
    language: 'en',
  }),
  findZips: () => ({ zips: ['78745'] }),
  listZipsWithin: () => ({ zip: '78745', radiusKm: 5 }),
  findNearestZip: () => POINT,
  getMapTile: () => ({ key: { level: 8, column: 10, row: 10 }, highlightedZips: ['78745'] }),
  findProviders: () => ({ zip: '78745' }),
  lookUpPlate: () => ({ plate: 'LUG2254', plateRegion: 'TX' }),
  countRecipients: ({ shopId }) => ({ ...PLACE, category: 'brakes', targetShopId: shopId }),
  searchTires: ({ shopId }) => ({
    ...PLACE,
    shopId,
    tires: [{ tireSize: '225/45R17', quantity: 4 }],
  }),
  joinShop: async (scenario) => ({ code: (await createInvite(scenario)).code }),
  createShop: () => {
    const { mobile, ...settings } = { ...DEFAULT_WORK_SETTINGS, closedDates: ['2027-07-04'] };
    const details = { name: 'Allston Tire', businessId: '12-3', street: '1 Main St', zip: '02134' };
    return { shopId: randomUUID(), details, settings, coverageZips: ['02134'] };
  },
};

/** Calls on a customer's record, which its shop cannot make either. */
export const CUSTOMER_RECORD_CASES = {
  previewBooking: async (scenario) => ({
    shopId: scenario.shopId,
    item: await sendQuotedRequest(scenario),
  }),
  createBooking: (scenario) =>
    buildBookingInput(scenario.server, scenario, {
      point: POINT,
      plate: { plate: 'LUG2254', plateRegion: 'TX' },
      card: buildTestCard(),
    }),
  moveBooking: ({ jobId }) => ({ jobId, slotStart: FREE_SLOT }),
  cancelBooking: ({ jobId }) => ({ jobId, reason: 'Sold the car' }),
  getCalendarFile: ({ jobId }) => ({ jobId, title: 'Flat repair' }),
  payByCard: ({ jobId }) => ({ jobId, card: buildTestCard() }),
  acceptExtraWork: async (scenario) => ({
    ...(await offerExtraWork(scenario)),
    card: buildTestCard(),
  }),
  declineExtraWork: offerExtraWork,
  createRequest: ({ customer }) =>
    buildRequestInput(customer, {
      category: 'tire_replacement',
      faultCodes: ['P0300'],
      tires: [{ tireSize: '225/45R17', quantity: 4 }],
      unsavedVehicle: { year: '2019', make: 'Volkswagen', model: 'Golf' },
    }),
  attachRequestPhotos: async (scenario) => {
    const { requestId } = await sendOwnRequest(scenario);
    await writeDocument(scenario, `requests/${requestId}/thumbnails/0`);
    return { requestId };
  },
  cancelRequest: sendOwnRequest,
  resendRequest: async (scenario) => ({ ...(await sendOwnRequest(scenario)), isForAllShops: true }),
  submitReview: async (scenario) => {
    await completeWithCash(scenario);
    return { jobId: scenario.jobId, rating: 5, text: 'Quick work' };
  },
  removeBlock: async ({ server, customer, shopId, jobId }) => {
    await server.call(customer, 'blockAuthor', { content: { type: 'thread', threadId: jobId } });
    return { owner: { type: 'user', id: customer.id }, target: { type: 'shop', id: shopId } };
  },
};

/** Calls on a record that a customer and a shop share. */
export const SHARED_RECORD_CASES = {
  openThread: async (scenario) => ({
    threadId: `${(await sendOwnRequest(scenario)).requestId}~${scenario.shopId}`,
  }),
  sendMessage: ({ jobId }) => ({
    threadId: jobId,
    messageId: 'message',
    body: 'Hi',
    at: 1,
    sentAt: 1,
  }),
  markThreadRead: async ({ server, customer, jobId }) => {
    await server.call(customer, 'openThread', { threadId: jobId });
    return { threadId: jobId };
  },
  reportContent: ({ jobId }) => ({
    reportId: 'report',
    content: { type: 'thread', threadId: jobId },
    reason: 'spam',
    comment: 'Ads',
  }),
  blockAuthor: ({ jobId }) => ({ content: { type: 'thread', threadId: jobId } }),
  listSlots: ({ shopId, jobId }) => ({ ...PLACE, shopId, durationMin: 60, movedJobId: jobId }),
  getReceipt: async (scenario) => {
    await completeWithCash(scenario);
    return { jobId: scenario.jobId, language: 'en' };
  },
};

/** Calls by a fitter who was removed a moment ago. */
export const HAND_IN_CASES = {
  handInJobEdits: async (scenario) => ({
    ...(await removeFitter(scenario)),
    edits: buildEdits([buildNoteChange('Done')], 1),
  }),
  handInJobPhoto: async (scenario) => ({
    ...(await removeFitter(scenario)),
    photoId: 'photo',
    stage: 'after',
    at: 1,
    full: 'AAAA',
    thumbnail: 'AAAA',
  }),
};
