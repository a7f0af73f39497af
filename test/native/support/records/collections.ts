import * as accounts from './accounts';
import * as jobs from './jobs';
import { block, messages, notices, review, thread } from './messages';
import { lead, quote, request } from './requests';

const { admin, customer, fitter, NOW, shop, tirePrices } = accounts;

const position = {
  id: fitter.id,
  fitterId: fitter.id,
  lat: 30.23,
  lon: -97.78,
  at: { toMillis: () => NOW },
};
const photo = { id: '0', uploaderId: fitter.id, uploadId: 'upload', base64: '/9j/2Q==' };
const priceGroup = {
  id: '225-45R17',
  shopId: shop.id,
  tireSize: '225/45R17',
  prices: Object.fromEntries(tirePrices.map((price) => [price.id, price])),
};
const takingsDay = {
  id: '2027-01-13',
  amountCents: 21_500,
  refundedCents: 0,
  paymentCount: 1,
  byMethod: { cash: 21_500 },
  byFitter: { [fitter.id]: { name: fitter.name, amountCents: 21_500 } },
};

/** The database that every screen reads, by collection path. */
export const collections = {
  jobs: [jobs.bookedJob, jobs.enRouteJob, jobs.startedJob, jobs.completedJob],
  'jobs/en-route/positions': [position],
  'jobs/started/extraQuotes': [jobs.extraQuote],
  'jobs/started/photos': [photo],
  'jobs/started/thumbnails': [photo],
  profiles: [admin, customer, fitter, accounts.fitterWithoutShop, accounts.unnamedCustomer],
  'profiles/customer/blocks': [block],
  'profiles/customer/notices': notices,
  'profiles/customer/shortlist': [{ id: shop.id, shopId: shop.id, customerId: customer.id }],
  'profiles/customer/vehicles': [accounts.vehicle],
  requests: [request],
  'requests/request/quotes': [quote],
  shops: [shop],
  'shops/shop/autoQuoteRules': [accounts.rule],
  'shops/shop/leads': [lead],
  'shops/shop/members': [admin, fitter].map((profile) => ({ ...profile, joinedAt: NOW })),
  'shops/shop/office': [{ id: 'business', businessId: '74-1234567' }],
  'shops/shop/office/conflicts/conflictNotes': [jobs.conflictNote],
  'shops/shop/office/takings/takingsDays': [takingsDay],
  'shops/shop/positions': [position],
  'shops/shop/reviews': [review],
  'shops/shop/servicePages': accounts.servicePages,
  'shops/shop/tirePrices': [priceGroup],
  threads: [thread],
  'threads/booked/messages': messages,
};
