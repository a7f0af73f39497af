import { posix } from 'node:path';
import { buildJob, buildProfile, buildShop, buildVehicle } from '@/dev/sample-data/build-records';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import {
  AUTO_QUOTE_RULE,
  IDENTITIES,
  OFFICE_DOCUMENT_PATHS,
  POSITION,
  SERVICE_PAGE,
} from './support/documents';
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

const NO_USERS = [];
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
  'pendingNotices',
  'queuedDeliveries',
  'devInbox',
  'devProcessorPayments',
  'shops/shop/calendars',
  'shops/shop/removals',
  'shops/shop/removedReviews',
];

const SERVER_WRITTEN_DOCUMENTS = [
  'profiles/customer/blocks/shop',
  'shops/shop/blocks/customer',
  'shops/shop/members/fitter',
  'shops/shop/tirePrices/225-45R17',
  'shops/shop/reviews/job',
  'shops/shop/leads/request',
  ...OFFICE_DOCUMENT_PATHS,
  'requests/request',
  'requests/request/quotes/shop',
  'threads/thread',
  'threads/thread/messages/message',
  'jobs/job',
  'jobs/job/extraQuotes/quote',
];

const OFFICE_COLLECTION_PATHS = [...new Set(OFFICE_DOCUMENT_PATHS.map(posix.dirname))];

/** Photo 0 exists already, and `lastId` is the highest ID that `parentPath` can have. */
function listPhotoCases(parentPath, { lastId, readers, writers }) {
  return [`${parentPath}/photos`, `${parentPath}/thumbnails`].flatMap((path) => [
    [getDocument(`${path}/0`), readers],
    [listDocuments(path), readers],
    [uploadPhoto(`${path}/${lastId}`), writers],
    [uploadPhoto(`${path}/0`), NO_USERS],
    [deleteDocument(`${path}/0`), NO_USERS],
  ]);
}

/** Each operation, and exactly the identities that may perform it. */
export const ACCESS_CASES = [
  [getDocument('profiles/customer'), CUSTOMER],
  [listDocuments('profiles'), NO_USERS],
  [
    updateDocument('profiles/customer', {
      name: 'Pat',
      locale: 'es',
      defaultVehicleId: 'car',
      noticeChannels: { email: false, sms: false },
      addresses: { home: { street: '1 Elm St', zip: '02134' }, work: null },
    }),
    CUSTOMER,
  ],
  [setDocument('profiles/otherCustomer', buildProfile({ id: 'otherCustomer' })), NO_USERS],
  [deleteDocument('profiles/customer'), NO_USERS],

  [listDocuments('profiles/customer/vehicles'), CUSTOMER],
  [setDocument('profiles/customer/vehicles/new', buildVehicle({ id: 'new' })), CUSTOMER],
  [
    updateDocument('profiles/customer/vehicles/bookedCar', {
      tireSize: 'LT245/70R19.5',
      rearTireSize: '235/65R16C',
      year: null,
    }),
    CUSTOMER,
  ],
  [deleteDocument('profiles/customer/vehicles/car'), CUSTOMER],
  [deleteDocument('profiles/customer/vehicles/bookedCar'), NO_USERS],

  [listDocuments('profiles/customer/shortlist'), CUSTOMER],
  [
    setDocument('profiles/customer/shortlist/otherShop', {
      customerId: 'customer',
      shopId: 'otherShop',
    }),
    CUSTOMER,
  ],
  [updateDocument('profiles/customer/shortlist/shop', { shopId: 'shop' }), CUSTOMER],
  [deleteDocument('profiles/customer/shortlist/shop'), CUSTOMER],
  [listDocuments('profiles/customer/blocks'), CUSTOMER],
  [listDocuments('profiles/customer/notices'), CUSTOMER],
  [updateDocument('profiles/customer/notices/notice', { isRead: true }), CUSTOMER],
  [setDocument('profiles/customer/notices/new', { isRead: true }), NO_USERS],

  [listDocuments('shops'), SIGNED_IN],
  [
    updateDocument('shops/shop', {
      ...createCoverageFields(['10001', '10002']),
      closedDates: ['2027-07-04'],
      payOnDayAllowed: false,
    }),
    ADMIN,
  ],
  [updateDocument('shops/shop', { bayCount: 0, 'location.street': '' }), ADMIN],
  [setDocument('shops/otherShop', buildShop({ id: 'otherShop' })), NO_USERS],
  [deleteDocument('shops/shop'), NO_USERS],
  [listDocuments('shops/shop/servicePages'), SIGNED_IN],
  [setDocument('shops/shop/servicePages/new', { ...SERVICE_PAGE, id: 'new' }), ADMIN],
  [updateDocument('shops/shop/servicePages/page', { priceCents: 100 }), ADMIN],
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
  ...OFFICE_DOCUMENT_PATHS.map((path) => [getDocument(path), ADMIN]),
  ...OFFICE_COLLECTION_PATHS.map((path) => [listDocuments(path), ADMIN]),
  ...listPhotoCases('shops/shop/office/verification', {
    lastId: 5,
    readers: ADMIN,
    writers: ADMIN,
  }),
  [listDocuments('shops/shop/positions'), ADMIN],
  [setDocument('shops/shop/positions/fitter', POSITION), FITTER],
  [setDocument('shops/shop/positions/admin', { ...POSITION, fitterId: 'admin' }), ADMIN],
  [
    setDocument('shops/shop/positions/removedMember', { ...POSITION, fitterId: 'removedMember' }),
    NO_USERS,
  ],
  [deleteDocument('shops/shop/positions/fitter'), FITTER],
  [deleteDocument('shops/shop/positions/removedMember'), NO_USERS],

  [getDocument('requests/request'), CUSTOMER],
  [listDocuments('requests', { customerId: 'customer' }), CUSTOMER],
  [listDocuments('requests'), NO_USERS],
  [listDocuments('requests/request/quotes'), CUSTOMER],
  [getDocument('requests/request/quotes/shop'), CUSTOMER_AND_MEMBERS],
  ...listPhotoCases('requests/request', {
    lastId: 5,
    readers: CUSTOMER_AND_MEMBERS,
    writers: CUSTOMER,
  }),
  [getDocument('requests/closedRequest/photos/0'), CUSTOMER],

  [getDocument('threads/thread'), CUSTOMER_AND_MEMBERS],
  [getDocument('threads/missing'), SIGNED_IN],
  [listDocuments('threads', { customerId: 'customer' }), CUSTOMER],
  [listDocuments('threads', { shopId: 'shop' }), MEMBERS],
  [listDocuments('threads'), NO_USERS],
  [listDocuments('threads/thread/messages'), CUSTOMER_AND_MEMBERS],

  [getDocument('jobs/job'), CUSTOMER_AND_MEMBERS],
  [listDocuments('jobs', { customerId: 'customer' }), CUSTOMER],
  [listDocuments('jobs', { shopId: 'shop' }), MEMBERS],
  [listDocuments('jobs'), NO_USERS],
  [setDocument('jobs/new', buildJob({ id: 'new' })), NO_USERS],
  [sendEditBatch('new'), MEMBERS],
  [sendEditBatch('batch'), NO_USERS],
  [getDocument('jobs/job/edits/batch'), FITTER],
  [deleteDocument('jobs/job/edits/batch'), NO_USERS],
  [listDocuments('jobs/job/extraQuotes'), CUSTOMER_AND_MEMBERS],
  [getDocument('jobs/job/positions/fitter'), CUSTOMER],
  [getDocument('jobs/startedJob/positions/fitter'), NO_USERS],
  [setDocument('jobs/job/positions/fitter', POSITION), FITTER],
  [setDocument('jobs/untrackedJob/positions/fitter', POSITION), FITTER],
  [
    setDocument('jobs/abandonedJob/positions/removedMember', {
      ...POSITION,
      fitterId: 'removedMember',
    }),
    NO_USERS,
  ],
  [setDocument('jobs/startedJob/positions/fitter', POSITION), NO_USERS],
  [setDocument('jobs/job/positions/admin', { ...POSITION, fitterId: 'admin' }), NO_USERS],
  [deleteDocument('jobs/job/positions/fitter'), NO_USERS],
  ...listPhotoCases('jobs/job', { lastId: 39, readers: CUSTOMER_AND_MEMBERS, writers: MEMBERS }),

  [updateDocument('profiles/customer', { role: 'admin' }), NO_USERS],
  [updateDocument('profiles/customer', { shopId: 'shop' }), NO_USERS],
  [updateDocument('shops/shop/members/fitter', { role: 'admin' }), NO_USERS],
  [updateDocument('shops/shop', { verified: true }), NO_USERS],
  [updateDocument('shops/shop', { rating: 5 }), NO_USERS],
  [updateDocument('jobs/job', { agreedPriceCents: 1 }), NO_USERS],
  [updateDocument('jobs/job', { paymentStatus: 'paid' }), NO_USERS],
  [updateDocument('jobs/job', { status: 'completed' }), NO_USERS],

  ...SERVER_WRITTEN_DOCUMENTS.flatMap((path) => [
    [setDocument(`${path}-new`, { customerId: 'customer', shopId: 'shop' }), NO_USERS],
    [updateDocument(path, { status: 'accepted' }), NO_USERS],
    [deleteDocument(path), NO_USERS],
  ]),
  ...SERVER_ONLY_COLLECTIONS.flatMap((path) => [
    [getDocument(`${path}/job`), NO_USERS],
    [listDocuments(path), NO_USERS],
    [setDocument(`${path}/job`, { customerId: 'customer', shopId: 'shop' }), NO_USERS],
  ]),
  ...['vehicles', 'leads', 'quotes', 'messages', 'photos', 'positions'].map((collectionId) => [
    listCollectionGroup(collectionId),
    NO_USERS,
  ]),
];
