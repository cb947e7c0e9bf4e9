import type { CollectionName, Doc, DocKey } from './collections';

type Value = string | number | boolean | null;
type Comparison = '==' | '<' | '<=' | '>' | '>=';

export type FieldOf<Name extends CollectionName> = Exclude<keyof Doc<Name>, 'id'> & string;

/** The most values that Firestore takes in one `in` or `array-contains-any` filter. */
export const MAX_FILTER_VALUES = 30;

export type Filter<Field extends string = string> =
  | readonly [Field, Comparison | 'array-contains', Value]
  | readonly [Field, 'in' | 'array-contains-any', readonly Value[]];

/** A query as plain data, so that the app, the server and the cache all read the same thing. */
export interface QueryOver<Field extends string = string> {
  /** For a nested collection. Without it the query covers every parent. */
  parentId?: string;
  where?: readonly Filter<Field>[];
  orderBy?: readonly [Field, 'asc' | 'desc'];
  limit?: number;
}

export type Query<Name extends CollectionName> = QueryOver<FieldOf<Name>>;

/** One document or one query. Either is answered with a list. */
export type Lookup = { key: DocKey<CollectionName> } | { query: QueryOver };

function compare(left: unknown, right: unknown): number {
  if (left === right) return 0;
  if (left === null || right === null) return left === null ? -1 : 1;
  return (left as string | number) < (right as string | number) ? -1 : 1;
}

function passes(stored: unknown, [, operator, wanted]: Filter): boolean {
  if (operator === 'in') return wanted.includes(stored as Value);
  if (operator === 'array-contains-any') return wanted.some((value) => (stored as Value[]).includes(value));
  if (operator === 'array-contains') return (stored as Value[]).includes(wanted);
  if (typeof stored !== typeof wanted) return false;

  const order = compare(stored, wanted);
  return order === 0 ? operator.includes('=') : operator.includes(order < 0 ? '<' : '>');
}

/** What Firestore would answer if `records` were the whole collection. */
export function runQuery<T extends object>(records: readonly T[], { where = [], orderBy, limit }: QueryOver): T[] {
  const found = records.filter((record) => where.every((filter) => passes(Reflect.get(record, filter[0]), filter)));
  if (orderBy) {
    const [name, direction] = orderBy;
    found.sort((a, b) => compare(Reflect.get(a, name), Reflect.get(b, name)) * (direction === 'asc' ? 1 : -1));
  }
  return found.slice(0, limit);
}
