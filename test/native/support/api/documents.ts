import { jest } from '@jest/globals';
import { collections } from '../records/collections';

const COMPARATORS = {
  '==': (field, value) => field === value,
  '<': (field, value) => field < value,
  '<=': (field, value) => field <= value,
  '>': (field, value) => field > value,
  '>=': (field, value) => field >= value,
  in: (field, values) => values.includes(field),
  'array-contains': (field, value) => field.includes(value),
};

function compareDocuments(first, second, orderBy) {
  const [name, direction] = orderBy.find(([field]) => first[field] !== second[field]) ?? [];
  if (!name) return 0;
  return first[name] < second[name] === (direction === 'asc') ? -1 : 1;
}

export async function fetchDocument(path, id) {
  return collections[path]?.find((document) => document.id === id) ?? null;
}

export async function fetchQuery({ path, where = [], orderBy = [], limit }) {
  return (collections[path] ?? [])
    .filter((document) =>
      where.every(([field, operator, value]) => COMPARATORS[operator](document[field], value)),
    )
    .sort((first, second) => compareDocuments(first, second, orderBy))
    .slice(0, limit);
}

export function watchDocument(path, id, observer) {
  void fetchDocument(path, id).then(observer.onData);
  return () => {};
}

export function watchQuery(spec, observer) {
  void fetchQuery(spec).then(observer.onData);
  return () => {};
}

export const setDocument = jest.fn(async () => {});
export const updateDocument = jest.fn(async () => {});
