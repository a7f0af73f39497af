import { serverTimestamp } from 'firebase/firestore';
import { buildVehicle } from '@/dev/sample-data/build-records';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import { AUTO_QUOTE_RULE } from './support/documents';
import { sendEditBatch, setDocument, updateDocument, uploadPhoto } from './support/operations';

function listInvalidUpdates(uid, path, invalidChanges) {
  return invalidChanges.map((changes) => [
    JSON.stringify(changes).slice(0, 60),
    uid,
    updateDocument(path, changes),
  ]);
}

/** Writes that the document's own owner may not make: what is wrong, the owner, and the write. */
export const VALIDATION_CASES = [
  ...listInvalidUpdates('customer', 'profiles/customer', [
    { phone: '+15125550100' },
    { email: 'other@example.com' },
    { name: 'x'.repeat(81) },
    { locale: 'xx' },
    { addresses: { home: { street: '1 Elm St', zip: '2134' }, work: null } },
    { defaultVehicleId: 1 },
    { noticeChannels: { email: 'yes', sms: true } },
  ]),
  ...listInvalidUpdates('customer', 'profiles/customer/vehicles/bookedCar', [
    { activeJobIds: [] },
    { ownerId: 'otherCustomer' },
    { tireSize: 'large' },
    { plate: 'abc 123' },
    { year: 19 },
    { make: 'x'.repeat(41) },
    { unknownField: 1 },
  ]),
  ...listInvalidUpdates('customer', 'profiles/customer/shortlist/shop', [{ shopId: 'otherShop' }]),
  ...listInvalidUpdates('customer', 'profiles/customer/notices/notice', [
    { isRead: true, kind: 'refund' },
  ]),
  ...listInvalidUpdates('admin', 'shops/shop', [
    { name: 'Renamed' },
    { ownerId: 'fitter' },
    { suspended: true },
    { ratingCount: 9 },
    { 'location.zip': '10001' },
    { 'location.street': '9 Other St' },
    { 'location.street': '' },
    { bayCount: 0 },
    { calloutCents: -1 },
    { calloutCents: 1.5 },
    { mobile: false },
    { bayCount: 21 },
    createCoverageFields(['7870']),
    createCoverageFields([78704]),
    createCoverageFields(['78704\n78745']),
    createCoverageFields(Array.from({ length: 2001 }, (_, index) => String(10_000 + index))),
    { coverageZips: ['78704'] },
    { 'coverageIndex.10001': true },
    { 'coverageIndex.78704': 'text' },
    { kinds: ['towing'] },
    { hours: [] },
    { hours: Array.from({ length: 7 }, () => ({ openMin: 600, closeMin: 600 })) },
    { closedDates: ['July 4'] },
    { noticeMin: -1 },
  ]),
  ...listInvalidUpdates('admin', 'shops/shop/servicePages/page', [
    { shopId: 'otherShop' },
    { priceCents: '199' },
    { category: 'towing' },
    { durationMin: 0 },
    { included: ['x'.repeat(121)] },
    { included: [{}] },
  ]),
  ...listInvalidUpdates('admin', 'shops/shop/autoQuoteRules/rule', [
    { basePriceCents: 100 },
    { enabled: false, lastTestResult: 'passed' },
    { enabled: false, maxKm: -1 },
  ]),
  ...listInvalidUpdates('fitter', 'shops/shop/positions/fitter', [
    { lat: 91, at: serverTimestamp() },
    { fitterId: 'admin', at: serverTimestamp() },
    { at: new Date(0) },
  ]),

  [
    'a new car with active jobs',
    'customer',
    setDocument(
      'profiles/customer/vehicles/new',
      buildVehicle({ id: 'new', activeJobIds: ['job'] }),
    ),
  ],
  [
    'a new rule that is enabled',
    'admin',
    setDocument('shops/shop/autoQuoteRules/new', { ...AUTO_QUOTE_RULE, id: 'new', enabled: true }),
  ],
  ['a seventh request photo', 'customer', uploadPhoto('requests/request/photos/6')],
  ['a forty-first job photo', 'fitter', uploadPhoto('jobs/job/photos/40')],
  [
    'an oversized photo',
    'fitter',
    uploadPhoto('jobs/job/photos/1', { base64: 'A'.repeat(600_001) }),
  ],
  [
    'an oversized thumbnail',
    'fitter',
    uploadPhoto('jobs/job/thumbnails/1', { base64: 'A'.repeat(40_001) }),
  ],
  [
    "a photo in another's name",
    'fitter',
    uploadPhoto('jobs/job/photos/1', { uploaderId: 'admin' }),
  ],
  ['a photo in another collection', 'fitter', uploadPhoto('jobs/job/extraQuotes/1')],
  ["edits in another's name", 'fitter', sendEditBatch('new', { authorId: 'admin' })],
  [
    'edits with their own arrival time',
    'fitter',
    sendEditBatch('new', { receivedAt: new Date(0) }),
  ],
  ['edits marked as folded', 'fitter', sendEditBatch('new', { isFolded: true })],
  ['an empty batch', 'fitter', sendEditBatch('new', { edits: [] })],
];
