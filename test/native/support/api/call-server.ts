import { createTireWork } from '@/domain/bookings/bookable-work';
import { DAY_MS } from '@/domain/common/time';
import { summarizeNearbyProvider } from '@/domain/providers/provider';
import { listFreeDays } from '@/domain/scheduling/slots';
import { getShopSummary } from '@/domain/shops/shop';
import { createTireOffer } from '@/domain/tires/tire-offer';
import { createOfferedTire } from '@/domain/tires/tire-set';
import { NOW, shop, tirePrices } from '../records/accounts';
import { request } from '../records/requests';

const { location } = shop;
const offerTerms = {
  shop: getShopSummary(shop),
  shopAddress: location.street,
  installPlace: 'home',
  calloutCents: shop.calloutCents,
  distanceKm: 7,
  earliestSlot: NOW + DAY_MS,
  timeZone: location.timeZone,
};
const offers = tirePrices.map((price) =>
  createTireOffer(offerTerms, [createOfferedTire(price, 4)]),
);
const expiresAt = NOW + DAY_MS;

const handlers = {
  countRecipients: () => ({ shopCount: 3 }),
  createInvite: () => ({ code: 'K7M2Q9XD', expiresAt }),
  createPayLink: () => ({ url: 'https://pay.example.com/link', expiresAt, isSent: true }),
  findProviders: () => ({ area: location, providers: [summarizeNearbyProvider(shop, location)] }),
  findZips: () => ({ areas: [location], unknownZips: [] }),
  getAssistantTurn: () => ({
    summary: request,
    candidates: [request.category],
    tireQuantity: null,
    nextStep: { type: 'confirm' },
  }),
  getCapabilities: () => ({ hasSms: true, hasPaymentGateway: true }),
  getMapTile: ({ key }) => ({
    key,
    land: 'M-900 -900h1800v1800h-1800z',
    stateBorders: '',
    countyBorders: 'M-900 0h1800',
    zipAreaBands: ['', 'M0 0h200v200h-200z'],
    highlightedAreas: '',
    labels: [{ kind: 'city', text: location.town, x: 0, y: 0 }],
  }),
  getReceipt: () => ({
    html: '<p>Receipt 1001</p>',
    content: {
      title: 'Receipt 1001',
      businessName: shop.name,
      sections: [{ title: 'Work', rows: [{ label: 'Flat repair', value: '$215.00' }] }],
      total: { label: 'Total paid', amountCents: 21_500 },
    },
  }),
  listInvites: () => ({ invites: [{ id: 'invite', codeEnding: 'XD', expiresAt }] }),
  listSlots: ({ installPlace, durationMin }) => ({
    timeZone: location.timeZone,
    days: listFreeDays(shop, [], { installPlace, durationMin, site: location }, NOW),
  }),
  markThreadRead: () => ({}),
  previewBooking: () => ({
    shop: getShopSummary(shop),
    shopLocation: location,
    work: createTireWork(shop, offers[0].tires),
    paymentModes: ['in_app', 'on_day'],
    freeQuotedSlot: null,
  }),
  searchTires: () => ({ offers, totalCount: offers.length }),
  sendCode: ({ contact }) => ({ formattedAddress: contact }),
  startTapPayment: () => ({ readerToken: 'reader-token' }),
};

export async function callServer(name, input) {
  if (!handlers[name]) console.error(`No sample reply is defined for the call "${name}".`);
  return handlers[name](input);
}
