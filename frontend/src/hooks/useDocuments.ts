import { useMemo, useState } from 'react';
import type { CollectionName, Doc, DocKey, Query } from '@fifthset/domain';
import type { Loadable } from '../types/loadable';
import { mapLoadable } from './loadables';
import { useLookups, type ReadOptions } from './useLookups';

/** A live query. A null query stays loading, for one that depends on another read. */
export function useDocuments<Name extends CollectionName>(
  name: Name,
  query: Query<Name> | null,
  options?: ReadOptions,
): Loadable<Doc<Name>[]> {
  return useLookups(name, query && [{ query }], options);
}

/** One live document: null when it does not exist. */
export function useDocument<Name extends CollectionName>(
  name: Name,
  key: DocKey<Name> | null,
  options?: ReadOptions,
): Loadable<Doc<Name> | null> {
  // No key is a document that does not exist, so a form for a new record needs no special case.
  const found = useLookups(name, key === null ? [] : [{ key }], options);
  return useMemo(() => mapLoadable(found, ([record]) => record ?? null), [found]);
}

/** Those of the documents that exist, for collections that the rules open by id and not by query. */
export function useDocumentsByKey<Name extends CollectionName>(
  name: Name,
  keys: readonly DocKey<Name>[] | null,
  options?: ReadOptions,
): Loadable<Doc<Name>[]> {
  return useLookups(name, keys && keys.map((key) => ({ key })), options);
}

/** Everything that any of the queries finds in a top-level collection, each document once. */
export function useDocumentUnion<Name extends CollectionName>(
  name: Name,
  queries: readonly Query<Name>[] | null,
  options?: ReadOptions,
): Loadable<Doc<Name>[]> {
  const found = useLookups(name, queries && queries.map((query) => ({ query })), options);
  return useMemo(
    () => mapLoadable(found, (records) => [...new Map(records.map((record) => [record.id, record])).values()]),
    [found],
  );
}

export interface Paged<T> extends Loadable<T[]> {
  /** Absent once the end is reached. */
  loadMore: (() => void) | undefined;
}

/** A live query that grows on demand. The window doubles, so reading all of it costs at most twice its length. */
export function usePagedDocuments<Name extends CollectionName>(
  name: Name,
  query: Query<Name> & { limit: number },
  { keep }: ReadOptions = {},
): Paged<Doc<Name>> {
  const [limit, setLimit] = useState(query.limit);
  const grown = limit > query.limit;
  const page = useDocuments(name, { ...query, limit }, { keep: keep && !grown, holdPrevious: grown });

  return useMemo(
    () => ({ ...page, loadMore: page.data?.length === limit ? () => setLimit(limit * 2) : undefined }),
    [page, limit],
  );
}
