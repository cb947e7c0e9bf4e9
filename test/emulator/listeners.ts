// Two ways in which the Firestore emulator treats a browser's listeners unlike Firestore, and what makes up for them.
import type { Page, Request } from '@playwright/test';
import { chunks } from '@fifthset/domain';
import { messagesIn, type ListenMessage } from './listenMessages';

const STUCK_MS = 12_000;
const MESSAGES_A_POST = 100;

/** The address of the session that a request belongs to. The request that opens one has none yet. */
function sessionOf(request: Request) {
  const { origin, pathname, searchParams } = new URL(request.url());
  const id = searchParams.get('SID');
  return id && `${origin}${pathname}?VER=8&SID=${encodeURIComponent(id)}&RID=0`;
}

/** All that a page has said in each of its sessions, in order. */
function recordSessions(page: Page, onMessage?: () => void) {
  const sessions = new Map<string, ListenMessage[]>();
  let opening: ListenMessage[] = [];

  page.on('request', (request) => {
    if (!request.url().includes('/Listen/channel')) return;
    const body = request.postData() ?? '';
    const messages = messagesIn(body);
    if (messages.length > 0) onMessage?.();

    const session = sessionOf(request);
    if (!session) return void (opening = messages);
    const said = sessions.get(session) ?? [...opening];
    said.splice(Number(new URLSearchParams(body).get('ofs')), messages.length, ...messages);
    sessions.set(session, said);
  });
  return sessions;
}

/** Repeats the session from its start, since the last post may have been cut off. The channel drops what it has had. */
async function removeTargets(session: string, said: ListenMessage[]) {
  const removed = new Set(said.map(({ removeTarget }) => removeTarget));
  const removals = said.flatMap(({ addTarget, ...rest }) =>
    addTarget && !removed.has(addTarget.targetId) ? { ...rest, removeTarget: addTarget.targetId } : [],
  );

  for (const [post, messages] of chunks([...said, ...removals], MESSAGES_A_POST).entries()) {
    const body = new URLSearchParams({ count: String(messages.length), ofs: String(post * MESSAGES_A_POST) });
    messages.forEach((message, index) => body.set(`req${index}___data__`, JSON.stringify(message)));
    await fetch(`${session}&AID=0`, { method: 'POST', body });
  }
}

/** The emulator keeps the listeners of a page that has closed or reloaded, and every later write waits for them. */
export function stopListeningOnLeave(page: Page) {
  const sessions = recordSessions(page);

  function stop() {
    void Promise.allSettled([...sessions].map(([session, said]) => removeTargets(session, said)));
    sessions.clear();
  }
  page.on('domcontentloaded', stop).on('close', stop);
}

/**
 * The emulator never reports a write that lands while a listener is being added. So when no phone has added or removed
 * one for a while, as in a test that waits in vain, their sessions are ended, and the SDK asks everything again.
 */
export function reconnectWhenStuck() {
  const phones: Map<string, unknown>[] = [];
  const timer = setInterval(() => {
    const latest = phones.flatMap((sessions) => [...sessions.keys()].slice(-1));
    void Promise.allSettled(latest.map((session) => fetch(`${session}&TYPE=terminate`)));
  }, STUCK_MS);

  return {
    watch: (page: Page) => void phones.push(recordSessions(page, () => timer.refresh())),
    stop: () => clearInterval(timer),
  };
}
