import { launchOptions } from './emulator/browser';
import { run, script } from './emulator/processes';
import { startTestSite } from './emulator/startTestSite';
import { exportWebApp } from './emulator/webApp';
import { prepareTour } from './tour/prepareTour';

script(async (defer) => {
  // A missing browser is better found now than after the other suites.
  launchOptions();
  console.log('Starting the emulators and building the web app…');
  await Promise.all([startTestSite(defer).then(prepareTour), exportWebApp()]);

  await run('npx', ['vitest', 'run', '--project', '!release']);
  await run('npx', ['jest']);
  await run('npx', ['playwright', 'test']);
});
