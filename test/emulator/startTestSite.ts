import { startStandInServer } from '@fifthset/dev/standIns/server';
import { startEmulators } from './emulators';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import type { Defer } from './processes';
import { TEST_SITE } from './testSite';
import { serveWebApp } from './webApp';

/** Empty emulators, the stand-ins, and a web server for the last export. */
export async function startTestSite(defer: Defer) {
  requireEmulatorTools();
  await requireFreePorts(TEST_SITE.host, Object.values(TEST_SITE.ports), 'FIFTHSET_TEST_PORT');
  await Promise.all([
    startEmulators(TEST_SITE, defer),
    startStandInServer(TEST_SITE, defer),
    serveWebApp(TEST_SITE, defer),
  ]);
}
