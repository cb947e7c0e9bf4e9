import { getApps, initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createServer } from './createServer';
import type { Vendors } from './server/area';
import { callable, hourly, trigger } from './server/cloudFunctions';
import { readRegion } from './server/settings';

/** The deployable functions: one callable, one trigger per watched collection, and the hourly sweep. */
export function createFunctions(vendors: Vendors): Record<string, unknown> {
  setGlobalOptions({ region: readRegion() });
  const server = createServer(getApps()[0] ?? initializeApp(), vendors);

  return {
    api: callable(server),
    sweep: hourly(server),
    ...Object.fromEntries(server.watched.map((name) => [name, trigger(server, name)])),
  };
}
