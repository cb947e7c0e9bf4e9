import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { SetupError } from './processes';

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function requireEmulatorTools(): void {
  if (!findOnPath('firebase')) {
    throw new SetupError('The Firebase CLI is missing. Get it with: npm install --global firebase-tools@14');
  }
  // macOS has a `java` on the path that only says where to get Java.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is missing. The Firestore emulator needs Java 17 or later.');
  }
}

export async function requireFreePorts(host: string, ports: number[], setting: string): Promise<void> {
  for (const port of ports) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} is in use. Stop what is using it, or set ${setting} to the first of ten free ports.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
