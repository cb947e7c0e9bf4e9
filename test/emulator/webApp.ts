import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { EXPO_ENV, ROOT, run, type Defer } from './processes';
import type { Site } from './site';

export const WEB_EXPORT = join(ROOT, 'dev/dist');

/** The dev entry built in production mode: the shipped code, with the emulators and stand-ins handed in. */
export function exportWebApp() {
  return run('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: join(ROOT, 'dev'),
    env: EXPO_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function serveWebApp(site: Site, defer: Defer) {
  const server = createServer(sirv(WEB_EXPORT, { single: true, dev: true, etag: true })).listen(
    site.ports.web,
    site.host,
  );
  defer(() => server.close());
  await once(server, 'listening');
}
