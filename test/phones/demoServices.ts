import { documentPath, groupBy, Refusal, runQuery, type CollectionName, type Doc, type Lookup } from '@fifthset/domain';
import type { Services } from '@fifthset/frontend/src/services/createServices';
import { memoryStorage } from '../emulator/memoryStorage';
import { readTour } from '../tour/tour';

export const tour = readTour();
const byCollection = groupBy(Object.keys(tour.documents), (path) => path.split('/').at(-2));

function answer<Name extends CollectionName>(name: Name, lookup: Lookup) {
  if ('key' in lookup) return [tour.documents[documentPath(name, lookup.key)]].filter(Boolean) as Doc<Name>[];

  const { parentId } = lookup.query;
  const paths = (byCollection.get(name) ?? []).filter((path) => !parentId || path.includes(`/${parentId}/`));
  const records = paths.map((path) => tour.documents[path]);
  return runQuery(records, lookup.query) as Doc<Name>[];
}

/** Services that read the demo club from memory, as one of its people. Calls find no connection. */
export function demoServices(userId: string | null) {
  const storage = memoryStorage();
  for (const entry of Object.entries(tour.storage)) void storage.setItem(...entry);
  const unreachable = () => Promise.reject(new Refusal('noConnection'));
  const later = (report: () => void) => {
    const timer = setTimeout(report);
    return () => clearTimeout(timer);
  };

  const accounts: Partial<Services['accounts']> = {
    watch: (onChange) => later(() => onChange(userId)),
    currentUserId: () => userId,
    isEmailVerified: async () => true,
  };
  const documents: Partial<Services['documents']> = {
    watch: (name, lookup, { onData }) => later(() => onData(answer(name, lookup))),
    list: async (name, query) => answer(name, { query }),
  };
  return {
    accounts,
    documents,
    openDatabase: () => undefined,
    storage,
    call: unreachable,
    remote: { send: unreachable, time: async () => Date.now() },
    media: { put: unreachable, getUrl: unreachable, delete: unreachable },
    notifier: null,
  } as Services;
}
