/** A Firestore collection path that carries the type of its documents. */
export type CollectionPath<T> = string & { readonly documentType?: T };

type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
type FieldName<T> = Extract<keyof T, string>;
type MapKeyPath = `${string}.${string}`;

/**
 * A query as data, run by both the app and the functions. Declare each in its subject's
 * `queries.ts`, from which firestore.indexes.json is derived.
 */
export interface QuerySpec<T> {
  /** The collection's path or, with `isCollectionGroup`, its ID. */
  path: CollectionPath<T>;
  isCollectionGroup?: boolean;
  /** The fields to read; all by default. Only the server's SDK supports a projection. */
  select?: FieldName<T>[];
  where?: [field: FieldName<T> | MapKeyPath, operator: FilterOperator, value: unknown][];
  orderBy?: [field: FieldName<T>, direction: 'asc' | 'desc'][];
  /** One value for each `orderBy` field. */
  startAfter?: unknown[];
  limit: number;
}

/** The most values that Firestore allows in an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;
