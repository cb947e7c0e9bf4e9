import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { HostingOptions } from '../../test/emulator/emulators';
import type { Defer } from '../../test/emulator/processes';
import type { Site } from '../../test/emulator/site';

const PATH = /^\/(media|pushes)\/([\w-]+)$/;
const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*',
  'Cache-Control': 'no-store',
  // Browsers recognise pictures and sound by themselves, and never run this type as a page.
  'Content-Type': 'application/octet-stream',
};

/** Resolves with the body to send, or with null when there is no such thing. */
type Route = (id: string, request: IncomingMessage) => Promise<Buffer | string | null | void>;

function routesOver(folder: string): Record<string, Route> {
  const pushes = new Map<string, unknown[]>();

  return {
    'OPTIONS media': async () => undefined,
    'PUT media': (key, request) => writeFile(join(folder, key), request),
    'GET media': async (key) => (existsSync(join(folder, key)) ? readFile(join(folder, key)) : null),
    'DELETE media': (key) => rm(join(folder, key), { force: true }),
    'GET pushes': async (userId) => JSON.stringify(pushes.get(userId) ?? []),
    async 'POST pushes'(userId, request) {
      const push = await json(request);
      pushes.set(userId, [...(pushes.get(userId) ?? []), push]);
    },
  };
}

/** Stands in for a media vendor and a push vendor: it keeps files in a folder and pushes in memory. */
export async function startStandInServer(
  site: Site,
  defer: Defer,
  { bind = site.host, dataFolder }: HostingOptions = {},
): Promise<void> {
  const folder = dataFolder ? join(dataFolder, 'media') : await mkdtemp(join(tmpdir(), 'fifthset-media-'));
  if (dataFolder) await mkdir(folder, { recursive: true });
  else defer(() => rm(folder, { recursive: true, force: true }));

  const routes = routesOver(folder);
  const server = createServer((request, response) => {
    const [, kind, id = ''] = PATH.exec(request.url ?? '') ?? [];
    const answer = routes[`${request.method} ${kind}`]?.(id, request) ?? Promise.resolve(null);
    answer.then(
      (body) => response.writeHead(body === null ? 404 : 200, HEADERS).end(body),
      (error) => response.writeHead(500, HEADERS).end(String(error)),
    );
  }).listen(site.ports.standIns, bind);

  defer(() => server.close());
  await once(server, 'listening');
}
