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

  const seeded = startTestSite(defer).then(prepareTour);
  const inNode = seeded.then(() => run('npx', ['vitest', 'run', '--project', '!release']));
  const asPhones = seeded.then(() => run('npx', ['jest']));
  const inBrowser = finishAll(inNode, exportWebApp()).then(() => run('npx', ['playwright', 'test']));
  await finishAll(asPhones, inBrowser);
});
