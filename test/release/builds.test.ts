import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { bundleFunctions } from '@fifthset/backend/scripts/bundleFunctions';
import { EXPO_ENV, ROOT, run } from '../emulator/processes';

const DEV_ONLY = /demo-fifthset|FIFTHSET_|EXPO_PUBLIC_DEV/;

describe('the production app', () => {
  const folder = join(ROOT, 'frontend/.cache/release');

  beforeAll(() => {
    // Hermes ships no compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const command = ['expo', 'export', '--platform', 'all', '--source-maps', '--output-dir', folder, ...bytecode];
    return run('npx', command, {
      cwd: join(ROOT, 'frontend'),
      env: { ...EXPO_ENV, NODE_ENV: 'production' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  });

  test.each(['ios', 'android', 'web'])('exports for %s with nothing from dev/ or test/', (platform) => {
    const bundles = join(folder, '_expo/static/js', platform);
    const read = (file: string) => readFileSync(join(bundles, file), 'utf8');
    const files = readdirSync(bundles);
    const sources: string[] = files
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => JSON.parse(read(file)).sources);

    expect(sources).toContain('/frontend/App.tsx');
    expect(sources.filter((source) => /^\/(dev|test|backend)\//.test(source))).toEqual([]);
    expect(files.filter((file) => DEV_ONLY.test(read(file)))).toEqual([]);
  });

  test('starts on the web with at most 770 kB of JavaScript, and without Firestore', () => {
    const read = (file: string) => readFileSync(join(folder, file), 'utf8');
    const scripts = [...read('index.html').matchAll(/<script src="([^"]+)"/g)].map(([, file]) => read(file)).join('');

    expect(gzipSync(scripts).length).toBeLessThanOrEqual(770_000);
    expect(['identitytoolkit', 'firestore'].filter((api) => scripts.includes(`${api}.googleapis.com`))).toEqual([
      'identitytoolkit',
    ]);
  });
});

describe('the production Functions', () => {
  const folder = join(ROOT, 'backend/.cache/release');

  async function exportedWith(region: string) {
    await bundleFunctions(join(ROOT, 'backend/src/index.ts'), folder, region);
    const list = 'JSON.stringify(Object.keys(require("./").fifthset))';
    return JSON.parse(
      execFileSync(process.execPath, ['--print', list], { cwd: folder, encoding: 'utf8', stdio: 'pipe' }),
    );
  }

  test('load, with no stand-in and no trigger that only pushes', async () => {
    const names = await exportedWith('europe-west1');

    expect(names).toEqual(expect.arrayContaining(['api', 'sweep', 'sessions']));
    expect(names).not.toContain('inbox');
    expect(readFileSync(join(folder, 'index.js'), 'utf8')).not.toMatch(/^\/\/ (dev|test)\//m);
  });

  test('name the setting that is missing', async () => {
    await expect(exportedWith('')).rejects.toThrow('EXPO_PUBLIC_FIREBASE_REGION is not set');
  });
});
