import { Refusal, type Notifier } from '@fifthset/domain';
import type { MediaStore } from '@fifthset/frontend/src/services/mediaStore';

export interface RecordedPush {
  title: string;
  body: string;
}

interface PushLog extends Pick<Notifier, 'notify'> {
  /** Oldest first. */
  sentTo(userId: string): Promise<RecordedPush[]>;
}

async function request(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init).catch((cause: unknown) => {
    throw new Refusal('noConnection', { cause });
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response;
}

/** Files on the stand-in server, so that every browser window sees the same ones. */
export function sharedMedia(address: string): MediaStore {
  const urlOf = (key: string): string => `${address}/media/${key}`;

  return {
    async put(key, { uri }) {
      const body = await (await fetch(uri)).blob();
      await request(urlOf(key), { method: 'PUT', body });
    },
    getUrl: async (key) => urlOf(key),
    delete: async (key) => void (await request(urlOf(key), { method: 'DELETE' })),
  };
}

/** Pushes recorded on the stand-in server, for devices and tests to collect. */
export function pushLog(address: string): PushLog {
  const urlOf = (userId: string): string => `${address}/pushes/${userId}`;

  return {
    async notify(userId, title, body) {
      await request(urlOf(userId), { method: 'POST', body: JSON.stringify({ title, body }) });
    },
    sentTo: async (userId) => (await request(urlOf(userId))).json(),
  };
}
