import { launchOptions } from './emulator/browser';
import { run, script } from './emulator/processes';
import { startTestSite } from './emulator/startTestSite';
import { exportWebApp } from './emulator/webApp';
import { prepareTour } from './tour/prepareTour';

/** Lets every job end before a failure is reported, so that none outlives the emulators. */
async function finishAll(...jobs: Promise<void>[]) {
  await Promise.allSettled(jobs);
  await Promise.all(jobs);
}

script(async (defer) => {
  // A missing browser is better found now than after the other suites.
  launchOptions();
  console.log('Starting the emulators and building the web app…');

  async function onEmulators() {
    await startTestSite(defer);
    await prepareTour();
    await finishAll(run('npx', ['vitest', 'run', '--project', '!release']), run('npx', ['jest']));
  }
  await finishAll(onEmulators(), exportWebApp());
  await run('npx', ['playwright', 'test']);
});
