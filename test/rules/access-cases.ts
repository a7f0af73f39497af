import { buildJob, buildProfile, buildShop, buildVehicle } from '@/dev/sample-data/build-records';
import { AUTO_QUOTE_RULE, IDENTITIES, POSITION, SERVICE_PAGE } from './support/documents';
import {
  deleteDocument,
  getDocument,
  listCollectionGroup,
  listDocuments,
  sendEditBatch,
  setDocument,
  updateDocument,
  uploadPhoto,
} from './support/operations';

const NOBODY = [];
const CUSTOMER = ['customer'];
const FITTER = ['fitter'];
const ADMIN = ['admin'];
const MEMBERS = ['fitter', 'admin', 'demotedAdmin'];
const CUSTOMER_AND_MEMBERS = ['customer', ...MEMBERS];
const SIGNED_IN = Object.keys(IDENTITIES).filter((uid) => uid !== 'signedOut');

const SERVER_ONLY_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'contacts',
  'invites',
  'payments',
  'payLinks',
  'receipts',
  'reports',
  'queuedDeliveries',
  'shops/shop/calendars',
];

const SERVER_WRITTEN_DOCUMENTS = [
  'profiles/customer/blocks/shop',
  'shops/shop/blocks/customer',
  'shops/shop/members/fitter',
  'shops/shop/tirePrices/225-45R17',
  'shops/shop/reviews/job',
  'shops/shop/leads/request',
  'shops/shop/office/business',
  'shops/shop/office/conflicts/notes/note',
  'requests/request',
  'requests/request/quotes/shop',
  'threads/thread',
  'threads/thread/messages/message',
  'jobs/job',
  'jobs/job/extraQuotes/quote',
];

const LARGEST_COVERAGE = Array.from({ length: 2000 }, (_, index) => String(10_000 + index));

/** Each operation, and exactly the identities that may perform it. */
export const ACCESS_CASES = [
  [getDocument('profiles/customer'), CUSTOMER],
  [listDocuments('profiles'), NOBODY],
  [
    updateDocument('profiles/customer', {
      name: 'Pat',
      locale: 'es',
      defaultVehicleId: 'car',
      addresses: { home: { street: '1 Elm St', zip: '02134' }, work: null },
    }),
    CUSTOMER,
  ],
  [setDocument('profiles/otherCustomer', buildProfile({ id: 'otherCustomer' })), NOBODY],
  [deleteDocument('profiles/customer'), NOBODY],

  [listDocuments('profiles/customer/vehicles'), CUSTOMER],
  [setDocument('profiles/customer/vehicles/new', buildVehicle({ id: 'new' })), CUSTOMER],
  [
    updateDocument('profiles/customer/vehicles/bookedCar', {
      tireSize: 'LT245/70R19.5',
      rearTireSize: '235/65R16C',
    }),
    CUSTOMER,
  ],
  [deleteDocument('profiles/customer/vehicles/car'), CUSTOMER],
  [deleteDocument('profiles/customer/vehicles/bookedCar'), NOBODY],

  [listDocuments('profiles/customer/shortlist'), CUSTOMER],
  [
    setDocument('profiles/customer/shortlist/otherShop', {
      customerId: 'customer',
      shopId: 'otherShop',
    }),
    CUSTOMER,
  ],
  [deleteDocument('profiles/customer/shortlist/shop'), CUSTOMER],
  [listDocuments('profiles/customer/blocks'), CUSTOMER],
  [listDocuments('profiles/customer/notices'), CUSTOMER],
  [updateDocument('profiles/customer/notices/notice', { isRead: true }), CUSTOMER],
  [setDocument('profiles/customer/notices/new', { isRead: true }), NOBODY],

  [listDocuments('shops'), SIGNED_IN],
  [
    updateDocument('shops/shop', {
      coverageZips: LARGEST_COVERAGE,
      closedDates: ['2027-07-04'],
      payOnDayAllowed: false,
    }),
    ADMIN,
  ],
  [updateDocument('shops/shop', { bayCount: 0, 'location.street': '' }), ADMIN],
  [setDocument('shops/otherShop', buildShop({ id: 'otherShop' })), NOBODY],
  [deleteDocument('shops/shop'), NOBODY],
  [listDocuments('shops/shop/servicePages'), SIGNED_IN],
  [setDocument('shops/shop/servicePages/new', { ...SERVICE_PAGE, id: 'new' }), ADMIN],
  [deleteDocument('shops/shop/servicePages/page'), ADMIN],
  [listDocuments('shops/shop/autoQuoteRules'), MEMBERS],
  [setDocument('shops/shop/autoQuoteRules/new', { ...AUTO_QUOTE_RULE, id: 'new' }), ADMIN],
  [
    updateDocument('shops/shop/autoQuoteRules/rule', { basePriceCents: 100, enabled: false }),
    ADMIN,
  ],
  [deleteDocument('shops/shop/autoQuoteRules/rule'), ADMIN],
  [listDocuments('shops/shop/tirePrices'), SIGNED_IN],
  [listDocuments('shops/shop/reviews'), SIGNED_IN],
  [listDocuments('shops/shop/members'), MEMBERS],
  [listDocuments('shops/shop/leads'), MEMBERS],
  [listDocuments('shops/shop/blocks'), MEMBERS],
  [getDocument('shops/shop/office/business'), ADMIN],
  [listDocuments('shops/shop/office/conflicts/notes'), ADMIN],
  [getDocument('shops/shop/office/verification/photos/0'), ADMIN],
  [uploadPhoto('shops/shop/office/verification/photos/5'), ADMIN],
  [uploadPhoto('shops/shop/office/verification/photos/0'), NOBODY],
  [listDocuments('shops/shop/positions'), ADMIN],
  [setDocument('shops/shop/positions/fitter', POSITION), FITTER],
  [
    setDocument('shops/shop/positions/removedMember', { ...POSITION, fitterId: 'removedMember' }),
    NOBODY,
  ],
  [deleteDocument('shops/shop/positions/fitter'), FITTER],

  [getDocument('requests/request'), CUSTOMER],
  [listDocuments('requests', { customerId: 'customer' }), CUSTOMER],
  [listDocuments('requests'), NOBODY],
  [listDocuments('requests/request/quotes'), CUSTOMER],
  [getDocument('requests/request/quotes/shop'), CUSTOMER_AND_MEMBERS],
  [getDocument('requests/request/photos/0'), CUSTOMER_AND_MEMBERS],
  [listDocuments('requests/request/thumbnails'), CUSTOMER_AND_MEMBERS],
  [getDocument('requests/closedRequest/photos/0'), CUSTOMER],
  [uploadPhoto('requests/request/photos/5'), CUSTOMER],
  [uploadPhoto('requests/request/photos/0'), NOBODY],

  [getDocument('threads/thread'), CUSTOMER_AND_MEMBERS],
  [getDocument('threads/missing'), SIGNED_IN],
  [listDocuments('threads', { customerId: 'customer' }), CUSTOMER],
  [listDocuments('threads', { shopId: 'shop' }), MEMBERS],
  [listDocuments('threads'), NOBODY],
  [listDocuments('threads/thread/messages'), CUSTOMER_AND_MEMBERS],

  [getDocument('jobs/job'), CUSTOMER_AND_MEMBERS],
  [listDocuments('jobs', { customerId: 'customer' }), CUSTOMER],
  [listDocuments('jobs', { shopId: 'shop' }), MEMBERS],
  [listDocuments('jobs'), NOBODY],
  [setDocument('jobs/new', buildJob({ id: 'new' })), NOBODY],
  [sendEditBatch('new'), MEMBERS],
  [sendEditBatch('batch'), NOBODY],
  [getDocument('jobs/job/edits/batch'), FITTER],
  [deleteDocument('jobs/job/edits/batch'), NOBODY],
  [listDocuments('jobs/job/extraQuotes'), CUSTOMER_AND_MEMBERS],
  [getDocument('jobs/job/positions/fitter'), CUSTOMER],
  [getDocument('jobs/startedJob/positions/fitter'), NOBODY],
  [setDocument('jobs/job/positions/fitter', POSITION), FITTER],
  [setDocument('jobs/startedJob/positions/fitter', POSITION), NOBODY],
  [setDocument('jobs/job/positions/admin', { ...POSITION, fitterId: 'admin' }), NOBODY],
  [listDocuments('jobs/job/thumbnails'), CUSTOMER_AND_MEMBERS],
  [uploadPhoto('jobs/job/photos/39'), MEMBERS],
  [uploadPhoto('jobs/job/photos/0'), NOBODY],
  [deleteDocument('jobs/job/photos/0'), NOBODY],

  [updateDocument('profiles/customer', { role: 'admin' }), NOBODY],
  [updateDocument('profiles/customer', { shopId: 'shop' }), NOBODY],
  [updateDocument('shops/shop/members/fitter', { role: 'admin' }), NOBODY],
  [updateDocument('shops/shop', { verified: true }), NOBODY],
  [updateDocument('shops/shop', { rating: 5 }), NOBODY],
  [updateDocument('jobs/job', { agreedPriceCents: 1 }), NOBODY],
  [updateDocument('jobs/job', { paymentStatus: 'paid' }), NOBODY],
  [updateDocument('jobs/job', { status: 'completed' }), NOBODY],

  ...SERVER_WRITTEN_DOCUMENTS.flatMap((path) => [
    [setDocument(`${path}-new`, { customerId: 'customer', shopId: 'shop' }), NOBODY],
    [updateDocument(path, { status: 'accepted' }), NOBODY],
    [deleteDocument(path), NOBODY],
  ]),
  ...SERVER_ONLY_COLLECTIONS.flatMap((path) => [
    [getDocument(`${path}/job`), NOBODY],
    [setDocument(`${path}/job`, { customerId: 'customer', shopId: 'shop' }), NOBODY],
  ]),
  ...['vehicles', 'leads', 'quotes', 'messages', 'photos', 'positions'].map((collectionId) => [
    listCollectionGroup(collectionId),
    NOBODY,
  ]),
];
