import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import { bundleFunctions } from '@fifthset/backend/scripts/bundleFunctions';
import { ROOT, SetupError, type Defer } from './processes';
import { PROJECT, urlOf, type Site } from './site';

export interface HostingOptions {
  /** The address to listen on, when it is not the site's own. */
  bind?: string;
  /** Where the data is kept between runs. Without it, none is. */
  dataFolder?: string;
}

function folderOf(site: Site): string {
  return join(ROOT, '.cache', `emulators-${site.ports.web}`);
}

/** An export replaces its whole folder, so it gets one of its own. */
function exportIn(dataFolder: string): string {
  return join(dataFolder, 'emulators');
}

/** The emulators save only as they stop, so a first run that was killed has left nothing. */
export function hasSavedData(dataFolder: string): boolean {
  return existsSync(join(exportIn(dataFolder), 'firebase-export-metadata.json'));
}

/** A running emulator picks the new bundle up by itself. */
export function bundleDevFunctions(site: Site): Promise<void> {
  return bundleFunctions(join(ROOT, 'dev/functions.ts'), join(folderOf(site), 'functions'), PROJECT.region);
}

function configFor({ ports }: Site, host: string): object {
  const services = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;

  return {
    // The CLI refuses a relative path that leads above its config file.
    firestore: { rules: join(ROOT, 'backend/firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(services.map((service) => [service, { host, port: ports[service] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they are ready. */
export async function startEmulators(
  site: Site,
  defer: Defer,
  { bind = site.host, dataFolder }: HostingOptions = {},
): Promise<void> {
  const folder = folderOf(site);
  const logFile = join(folder, 'emulators.log');
  await bundleDevFunctions(site);
  await writeFile(join(folder, 'firebase.json'), JSON.stringify(configFor(site, bind)));
  const exported = dataFolder && exportIn(dataFolder);
  if (exported) await mkdir(exported, { recursive: true });

  const scratch = await mkdtemp(join(tmpdir(), 'fifthset-'));
  defer(() => rm(scratch, { recursive: true, force: true }));

  const keepData = exported ? ['--import', exported, '--export-on-exit'] : [];
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT.projectId, ...keepData],
    {
      cwd: folder,
      // In its own process group, so that Ctrl-C reaches it once, from us: a second one would cut its export short.
      detached: true,
      env: {
        ...process.env,
        // The CLI finds its own hub through a file there, named after the project, which dev and tests share.
        TMPDIR: scratch,
        METADATA_SERVER_DETECTION: 'none',
        // Otherwise the CLI lists the functions through a server that listens on every interface.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FIFTHSET_STAND_INS: urlOf(site, 'standIns'),
      },
    },
  );
  const exited = once(cli, 'exit');
  defer(() => {
    cli.kill('SIGINT');
    return exited;
  });

  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  await new Promise<void>((resolve, reject) => {
    const fail = (): void => reject(new SetupError(`The emulators did not start. See ${relative(ROOT, logFile)}.`));
    exited.then(fail, fail);
    createInterface(cli.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition')) fail();
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

/** For loading much data at once: the emulator runs triggers one at a time, and `settle` is far quicker. */
export async function withoutTriggers<T>(site: Site, work: () => Promise<T>): Promise<T> {
  const hub = `${urlOf(site, 'hub')}/functions`;
  await fetch(`${hub}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await work();
  } finally {
    await fetch(`${hub}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
