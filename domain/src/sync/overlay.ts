import type { CollectionName, Doc } from '../collections';
import { runQuery, type Lookup } from '../query';
import type { OutboxEntry } from './entries';

/** A lookup's answer as it will be once `entries` have reached the server. */
export function overlay<Name extends CollectionName>(
  name: Name,
  lookup: Lookup,
  stored: Doc<Name>[],
  entries: readonly OutboxEntry[],
): Doc<Name>[] {
  if (name === 'setLogs' && 'query' in lookup) {
    const session = entries.find(({ collection, id }) => collection === 'sessions' && id === lookup.query.parentId);
    return session ? (session.sets as Doc<Name>[]) : stored;
  }

  const unsent = entries.filter(
    ({ collection, id }) => collection === name && ('query' in lookup || id === lookup.key),
  );
  if (unsent.length === 0) return stored;

  const replaced = new Set(unsent.map(({ id }) => id));
  const written = unsent.flatMap(({ record }) => (record ? [record as Doc<Name>] : []));
  return runQuery([...stored.filter(({ id }) => !replaced.has(id)), ...written], 'query' in lookup ? lookup.query : {});
}
