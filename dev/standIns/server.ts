import { once } from 'node:events';
import { createServer } from 'node:http';
import type { HostingOptions } from '../../test/emulator/emulators';
import type { Defer } from '../../test/emulator/processes';
import type { Site } from '../../test/emulator/site';

export async function startStandInServer(
  site: Site,
  defer: Defer,
  { bind = site.host }: HostingOptions = {},
): Promise<void> {
  const server = createServer((_, response) => response.writeHead(404).end()).listen(site.ports.standIns, bind);
  defer(() => server.close());
  await once(server, 'listening');
}
