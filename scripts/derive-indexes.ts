import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { QuerySpec } from '@/domain/common/collections';

type AnyQuerySpec = QuerySpec<Record<string, unknown>>;
type IndexField = { fieldPath: string } & ({ order: string } | { arrayConfig: 'CONTAINS' });

interface Index {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: IndexField[];
}

/** Collections whose documents Firestore deletes after their `deleteAt`. */
const EXPIRING_COLLECTIONS = [
  'blockedTimes',
  'calendars',
  'edits',
  'invites',
  'notices',
  'payLinks',
  'rateLimits',
  'removals',
  'signInCodes',
];

/**
 * Fields that no query uses. Indexed, a large one would near the 40,000 entries that a document may
 * have, and a rising time would limit its collection's write rate.
 */
const UNINDEXED_FIELDS = {
  autoQuoteRules: ['testedTerms', 'zips'],
  calendars: ['reservations'],
  edits: ['edits'],
  jobs: ['editCursors', 'formAnswers', 'notes'],
  layouts: ['choices'],
  leads: ['summary', 'transcript'],
  pendingNotices: ['at', 'drafts'],
  photos: ['base64'],
  queuedDeliveries: ['notice', 'queuedAt'],
  requests: ['sentQuotes', 'shopIds', 'summary', 'transcript'],
  shops: ['closedDates', 'coverageZips'],
  thumbnails: ['base64'],
  tirePrices: ['prices'],
};

const RANGE_OPERATORS = ['<', '<=', '>', '>='];

/** Returns the index that `spec` needs, or null if Firestore's automatic indexes serve it. */
export function getRequiredIndex({
  path: collectionPath,
  isCollectionGroup,
  where = [],
  orderBy = [],
}: AnyQuerySpec): Index | null {
  const sortDirections = new Map(orderBy);
  const equalityFields: IndexField[] = [];
  for (const [fieldPath, operator] of where) {
    if (operator === 'array-contains') equalityFields.push({ fieldPath, arrayConfig: 'CONTAINS' });
    else if (!RANGE_OPERATORS.includes(operator))
      equalityFields.push({ fieldPath, order: 'ASCENDING' });
    else if (!sortDirections.has(fieldPath))
      sortDirections.set(fieldPath, orderBy.at(-1)?.[1] ?? 'asc');
  }
  const sortFields = [...sortDirections].map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  const fields = [...equalityFields, ...sortFields];
  // Within one collection, Firestore indexes every field and merges those indexes for equalities.
  if (!isCollectionGroup && (fields.length < 2 || sortFields.length === 0)) return null;
  return {
    collectionGroup: path.posix.basename(collectionPath),
    queryScope: isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields,
  };
}

/** Calls every export of every domain/<subject>/queries.ts. The arguments do not affect an index. */
async function listQuerySpecs(): Promise<AnyQuerySpec[]> {
  const filePaths = readdirSync('domain', { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => path.basename(filePath) === 'queries.ts',
  );
  const specs: AnyQuerySpec[] = [];
  for (const filePath of filePaths) {
    const queries = (await import(path.resolve('domain', filePath))) as Record<string, unknown>;
    for (const query of Object.values(queries)) {
      if (typeof query === 'function') specs.push(query(1, 1, 1, 1, 1));
    }
  }
  return specs;
}

/** An override replaces a field's automatic indexes, so those are listed again. */
function createGroupOverride({ collectionGroup, queryScope, fields }: Index): object[] {
  const automaticModes = [
    { order: 'ASCENDING' },
    { order: 'DESCENDING' },
    { arrayConfig: 'CONTAINS' },
  ];
  const automaticIndexes = automaticModes.map((mode) => ({ ...mode, queryScope: 'COLLECTION' }));
  return fields.map(({ fieldPath, ...mode }) => ({
    collectionGroup,
    fieldPath,
    indexes: [...automaticIndexes, { ...mode, queryScope }],
  }));
}

/** Returns the content of firestore.indexes.json. */
export async function deriveIndexes(): Promise<object> {
  const serializedIndexes = (await listQuerySpecs())
    .map(getRequiredIndex)
    .filter(Boolean)
    .map((index) => JSON.stringify(index));
  const indexes = [...new Set(serializedIndexes)].sort().map((json) => JSON.parse(json) as Index);
  return {
    indexes: indexes.filter(({ fields }) => fields.length > 1),
    fieldOverrides: [
      ...indexes.filter(({ fields }) => fields.length === 1).flatMap(createGroupOverride),
      ...EXPIRING_COLLECTIONS.map((collectionGroup) => ({
        collectionGroup,
        fieldPath: 'deleteAt',
        ttl: true,
        indexes: [],
      })),
      ...Object.entries(UNINDEXED_FIELDS).flatMap(([collectionGroup, fieldPaths]) =>
        fieldPaths.map((fieldPath) => ({ collectionGroup, fieldPath, indexes: [] })),
      ),
    ],
  };
}
