import type { Auth } from 'firebase/auth';
import { documentPath } from '@fifthset/domain';
import type { Documents } from '@fifthset/frontend/src/services/documents';
import { PROJECT, urlOf, type Site } from '../../test/emulator/site';

const ROOT = `projects/${PROJECT.projectId}/databases/(default)/documents`;
const POLL_MS = 500;
const TIMEOUT_MS = 10_000;

interface Waiter {
  name: string;
  onFound: () => void;
  onState: (state: 'absent' | 'unreachable') => void;
}

/** Those of the documents that exist. If the rules refuse, all of them: their listeners will then say so. */
async function findExisting(site: Site, auth: Auth, names: string[]): Promise<string[]> {
  await auth.authStateReady();
  const patience = new AbortController();
  setTimeout(() => patience.abort(), TIMEOUT_MS);

  const response = await fetch(`${urlOf(site, 'firestore')}/v1/${ROOT}:batchGet`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${await auth.currentUser?.getIdToken()}` },
    body: JSON.stringify({ documents: [...new Set(names)], mask: { fieldPaths: [] } }),
    signal: patience.signal,
  });
  if (!response.ok) return names;
  const answers = (await response.json()) as { found?: { name: string } }[];
  return answers.flatMap(({ found }) => found?.name ?? []);
}

/**
 * Keeps listeners off documents that don't exist yet, and polls for those instead.
 *
 * Unlike Firestore, the emulator can declare a listener up to date and only then report an earlier creation. The SDK
 * takes that for old news, and shows the document as absent, in queries too, until its next change.
 */
export function emulatorDocuments(documents: Documents, site: Site, auth: Auth): Documents {
  const existing = new Set<string>();
  const waiting = new Set<Waiter>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function lookIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void look(), delayMs);
  }

  async function look(): Promise<void> {
    const asked = [...waiting];
    if (asked.length === 0) return;

    const found = await findExisting(
      site,
      auth,
      asked.map(({ name }) => name),
    ).catch(() => null);
    found?.forEach((name) => existing.add(name));
    for (const waiter of asked) {
      if (existing.has(waiter.name) && waiting.delete(waiter)) waiter.onFound();
      else if (waiting.has(waiter)) waiter.onState(found ? 'absent' : 'unreachable');
    }
    lookIn([...waiting].every((waiter) => asked.includes(waiter)) ? POLL_MS : 0);
  }

  return {
    ...documents,

    watch(collection, lookup, watcher) {
      const name = 'key' in lookup && `${ROOT}/${documentPath(collection, lookup.key)}`;
      if (!name || existing.has(name)) return documents.watch(collection, lookup, watcher);

      let reported: string | undefined;
      let stop = (): void => void waiting.delete(waiter);
      const waiter: Waiter = {
        name,
        onFound() {
          stop = documents.watch(collection, lookup, watcher);
        },
        onState(state) {
          if (state === reported) return;
          reported = state;
          if (state === 'absent') watcher.onData([]);
          else watcher.onDisconnect?.();
        },
      };
      waiting.add(waiter);
      lookIn(0);
      return () => stop();
    },
  };
}
