import { DAY_MS } from '@/domain/common/time';
import { createQuote } from '@/domain/requests/quote';
import { createOpenState } from '@/domain/requests/request-state';
import { customer, NOW, shop, vehicle } from './accounts';

const work = {
  category: 'brakes',
  symptoms: ['grinding'],
  positions: ['front_left'],
  faultCodes: [],
  answers: { occurs_when: 'braking' },
  typedAnswers: [],
  urgent: true,
  summary: 'Grinding from the front left wheel',
  transcript: 'It grinds when I brake',
  tires: [],
  zip: shop.location.zip,
  installPlace: 'shop',
  photoUrls: [],
  vehicle,
  jobId: null,
};
const terms = {
  priceCents: 32_000,
  durationMin: 90,
  guaranteeMonths: 24,
  slotStart: NOW + DAY_MS,
  note: 'Pads and rotors',
};

export const request = {
  ...work,
  ...createOpenState([shop.id], NOW),
  id: 'request',
  status: 'quoted',
  customerId: customer.id,
  customerName: customer.name,
  customerStreets: [],
  vehicleId: vehicle.id,
  kind: 'repair',
  area: shop.location,
  targetShopId: null,
  sentQuotes: [{ ...terms, shopId: shop.id }],
  createdAt: NOW,
  firstQuotedAt: NOW,
};

export const quote = createQuote(request, shop, { ...terms, source: 'manual', sentAt: NOW });

export const lead = {
  ...work,
  id: 'lead',
  shopId: shop.id,
  status: 'open',
  customerFirstName: 'Dana',
  town: shop.location.town,
  distanceKm: 4,
  isDirect: false,
  quote: null,
  receivedAt: NOW,
};
