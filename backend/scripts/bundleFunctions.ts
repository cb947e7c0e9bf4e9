import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/** Writes a folder that Firebase can deploy or emulate: one file with the domain inlined, and its manifest. */
export async function bundleFunctions(entry: string, folder: string, region: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile: join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...RUNTIME_PACKAGES],
    define: { 'process.env.EXPO_PUBLIC_FIREBASE_REGION': JSON.stringify(region) },
  });

  const dependencies = Object.fromEntries(RUNTIME_PACKAGES.map((name) => [name, manifest.dependencies[name]]));
  const deployed = {
    name: 'fifthset-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(join(folder, 'package.json'), JSON.stringify(deployed, null, 2));
}
