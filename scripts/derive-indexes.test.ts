import { expect, test } from 'vitest';
import committedIndexes from '@/firestore.indexes.json';
import { deriveIndexes, getRequiredIndex } from './derive-indexes';

test('firestore.indexes.json has the index of every query (npm run generate:indexes)', async () => {
  expect(committedIndexes).toEqual(await deriveIndexes());
});

test('equalities alone need no composite index', () => {
  expect(
    getRequiredIndex({
      path: 'jobs',
      where: [
        ['shopId', '==', 1],
        ['status', 'in', []],
      ],
    }),
  ).toBeNull();
});

test('an equality comes before a range in the index', () => {
  const index = getRequiredIndex({
    path: 'jobs',
    where: [
      ['slotStart', '>=', 1],
      ['shopId', '==', 1],
    ],
    orderBy: [['slotStart', 'desc']],
  });
  expect(index.fields).toEqual([
    { fieldPath: 'shopId', order: 'ASCENDING' },
    { fieldPath: 'slotStart', order: 'DESCENDING' },
  ]);
});

test('a collection group needs an index for a single field', () => {
  expect(
    getRequiredIndex({
      path: 'edits',
      isCollectionGroup: true,
      where: [['isFolded', '==', false]],
    }),
  ).toMatchObject({ collectionGroup: 'edits', queryScope: 'COLLECTION_GROUP' });
});
