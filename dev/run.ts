import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { HOUR_MS } from '@fifthset/domain';
import { hasSavedData, startEmulators, withoutTriggers } from '../test/emulator/emulators';
import { openLocalServer } from '../test/emulator/localServer';
import { requireEmulatorTools, requireFreePorts } from '../test/emulator/prerequisites';
import { EXPO_ENV, script, SetupError, type Defer } from '../test/emulator/processes';
import { siteAt, type Site } from '../test/emulator/site';
import { describeLogins } from './demo/people';
import { seedDemoClub } from './demo/seed';
import { DEV_SITE } from './site';
import { startStandInServer } from './standIns/server';

const DATA_FOLDER = join(__dirname, '.data');
/** Written last, so that a first run that was interrupted starts afresh. */
const SEEDED_MARK = join(DATA_FOLDER, 'seeded');

function siteOnLocalNetwork(): Site {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new SetupError('This computer is on no local network, so a phone could not reach it.');
  return siteAt(found.address, DEV_SITE.ports.web);
}

/** Resolves when Expo stops. */
function startExpo(site: Site, defer: Defer): Promise<unknown> {
  const reach = site === DEV_SITE ? '--localhost' : '--lan';
  const command = [require.resolve('expo/bin/cli'), 'start', '--web', reach, '--port', String(site.ports.web)];
  const expo = spawn(process.execPath, ['--dns-result-order=ipv4first', ...command], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...EXPO_ENV,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_ADDRESS: site.url,
      REACT_NATIVE_PACKAGER_HOSTNAME: site.host,
    },
  });
  defer(() => expo.kill());
  return once(expo, 'exit');
}

async function untilServing({ url }: Site): Promise<void> {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  )
    await sleep(500);
}

async function prepareData(defer: Defer, bind: string): Promise<void> {
  const hosting = { bind, dataFolder: DATA_FOLDER };
  await Promise.all([startEmulators(DEV_SITE, defer, hosting), startStandInServer(DEV_SITE, defer, hosting)]);

  const server = openLocalServer(DEV_SITE);
  if (!existsSync(SEEDED_MARK)) {
    console.log('Creating the demo club…');
    await withoutTriggers(DEV_SITE, () => seedDemoClub(server));
    await writeFile(SEEDED_MARK, '');
  }

  // The emulator runs no schedules.
  await server.sweep();
  setInterval(() => server.sweep().catch(console.error), HOUR_MS);
}

script(async (defer) => {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } } });
  const [site, bind] = flags.lan ? [siteOnLocalNetwork(), '0.0.0.0'] : [DEV_SITE, DEV_SITE.host];

  requireEmulatorTools();
  await requireFreePorts(bind, Object.values(site.ports), 'FIFTHSET_PORT');
  const canResume = existsSync(SEEDED_MARK) && hasSavedData(DATA_FOLDER);
  if (flags.reset || !canResume) await rm(DATA_FOLDER, { recursive: true, force: true });

  console.log('Starting the emulators…');
  const expoStopped = startExpo(site, defer).then(() => Promise.reject(new SetupError('Expo stopped.')));
  await Promise.race([expoStopped, Promise.all([prepareData(defer, bind), untilServing(DEV_SITE)])]);

  console.log(`\nFifth Set is running at ${site.url} (the first visit compiles it, which takes a while)`);
  if (flags.lan) console.log(`In Expo Go, open exp://${site.host}:${site.ports.web}`);
  console.log(`\n${describeLogins()}\n\nCtrl-C stops everything and keeps the data.\n`);
  defer(() => console.log('\nSaving the data and stopping…'));
  await expoStopped;
});
