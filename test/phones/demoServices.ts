import { documentPath, Refusal, runQuery, type CollectionName, type Doc, type Lookup } from '@fifthset/domain';
import type { Services } from '@fifthset/frontend/src/services/createServices';
import { memoryStorage } from '../emulator/memoryStorage';
import type { Tour } from '../tour/tour';

function answer<Name extends CollectionName>({ documents }: Tour, name: Name, lookup: Lookup) {
  if ('key' in lookup) return [documents[documentPath(name, lookup.key)]].filter(Boolean) as Doc<Name>[];

  const inCollection = new RegExp(`${lookup.query.parentId ?? ''}(^|/)${name}/[^/]+$`);
  const records = Object.entries(documents).flatMap(([path, record]) => (inCollection.test(path) ? [record] : []));
  return runQuery(records, lookup.query) as Doc<Name>[];
}

/** Services that read the demo club from memory, as one of its people. Calls find no connection. */
export function demoServices(tour: Tour, userId: string | null) {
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
  };
  const documents: Partial<Services['documents']> = {
    watch: (name, lookup, { onData }) => later(() => onData(answer(tour, name, lookup))),
    list: async (name, query) => answer(tour, name, { query }),
  };
  return {
    accounts,
    documents,
    storage,
    call: unreachable,
    remote: { send: unreachable, time: async () => Date.now() },
    media: { put: unreachable, getUrl: unreachable, delete: unreachable },
    notifier: null,
  } as Services;
}
