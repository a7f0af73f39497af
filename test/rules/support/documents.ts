import { serverTimestamp } from 'firebase/firestore';
import { buildJob, buildProfile, buildShop, buildVehicle } from '@/dev/sample-data/build-records';

/** Each identity's uid and token claims. */
export const IDENTITIES = {
  customer: { role: 'customer', shopId: null },
  otherCustomer: { role: 'customer', shopId: null },
  fitter: { role: 'fitter', shopId: 'shop' },
  admin: { role: 'admin', shopId: 'shop' },
  // These two still hold the token of an admin.
  demotedAdmin: { role: 'admin', shopId: 'shop' },
  removedMember: { role: 'admin', shopId: 'shop' },
  otherShopAdmin: { role: 'admin', shopId: 'otherShop' },
  signedOut: null,
};

const WORK_TERMS = { shopId: 'shop', category: 'brakes', durationMin: 60, guaranteeMonths: 12 };
export const SERVICE_PAGE = {
  ...WORK_TERMS,
  id: 'page',
  title: 'Brake pads',
  included: ['Pads', 'Labor'],
  priceCents: 19_900,
};
export const AUTO_QUOTE_RULE = {
  ...WORK_TERMS,
  id: 'rule',
  sizePattern: '',
  note: '',
  zips: ['78704'],
  basePriceCents: 19_900,
  perKmCents: 62.1,
  maxKm: 40,
  enabled: false,
};
export const POSITION = { fitterId: 'fitter', lat: 30.2, lon: -97.7, at: serverTimestamp() };
export const PHOTO = { id: '0', uploaderId: 'customer', uploadId: 'upload', base64: 'AAAA' };
const PARTIES = { customerId: 'customer', shopId: 'shop' };

/** One document of each kind that the server keeps for a shop's admins. */
export const OFFICE_DOCUMENT_PATHS = [
  'business',
  'receiptCounter',
  'priceList',
  'priceList/layouts/layout',
  'verification',
  'conflicts/conflictNotes/note',
  'dispatch/blockedTimes/block',
  'takings/takingsDays/2027-02-01',
  'takings/takingsEntries/entry',
  'takings/unpaidJobs/job',
].map((path) => `shops/shop/office/${path}`);

/** The database before each operation. */
export const DOCUMENTS = {
  ...Object.fromEntries(OFFICE_DOCUMENT_PATHS.map((path) => [path, PARTIES])),
  'profiles/customer': buildProfile({ id: 'customer' }),
  'profiles/customer/vehicles/car': buildVehicle({ id: 'car' }),
  'profiles/customer/vehicles/bookedCar': buildVehicle({ id: 'bookedCar', activeJobIds: ['job'] }),
  'profiles/customer/shortlist/shop': PARTIES,
  'profiles/customer/notices/notice': { isRead: false },
  'profiles/customer/blocks/shop': PARTIES,
  'shops/shop/blocks/customer': PARTIES,
  'shops/shop': buildShop({ id: 'shop' }),
  'shops/shop/members/admin': { role: 'admin' },
  'shops/shop/members/fitter': { role: 'fitter' },
  'shops/shop/members/demotedAdmin': { role: 'fitter' },
  'shops/otherShop/members/otherShopAdmin': { role: 'admin' },
  'shops/shop/servicePages/page': SERVICE_PAGE,
  'shops/shop/autoQuoteRules/rule': { ...AUTO_QUOTE_RULE, enabled: true },
  'shops/shop/tirePrices/225-45R17': { prices: {} },
  'shops/shop/reviews/job': { stars: 5 },
  'shops/shop/leads/request': { status: 'open' },
  'shops/shop/leads/closedRequest': { status: 'lost' },
  'shops/shop/office/business': { businessId: '00-1234567', street: buildShop().location.street },
  'shops/shop/office/verification/photos/0': PHOTO,
  'shops/shop/office/verification/thumbnails/0': PHOTO,
  'shops/shop/positions/fitter': POSITION,
  'requests/request': { customerId: 'customer' },
  'requests/request/quotes/shop': { priceCents: 100 },
  'requests/request/photos/0': PHOTO,
  'requests/request/thumbnails/0': PHOTO,
  'requests/closedRequest': { customerId: 'customer' },
  'requests/closedRequest/photos/0': PHOTO,
  'threads/thread': PARTIES,
  'threads/thread/messages/message': { body: 'Hello' },
  'jobs/job': buildJob({ id: 'job', fitterId: 'fitter', status: 'en_route' }),
  'jobs/job/edits/batch': { authorId: 'fitter' },
  'jobs/job/extraQuotes/quote': { priceCents: 100 },
  'jobs/job/positions/fitter': POSITION,
  'jobs/job/photos/0': PHOTO,
  'jobs/job/thumbnails/0': PHOTO,
  'jobs/startedJob': buildJob({ id: 'startedJob', fitterId: 'fitter', status: 'in_progress' }),
  'jobs/startedJob/positions/fitter': POSITION,
  'jobs/untrackedJob': { ...PARTIES, fitterId: 'fitter', status: 'en_route' },
  'jobs/abandonedJob': { ...PARTIES, fitterId: 'removedMember', status: 'en_route' },
};
