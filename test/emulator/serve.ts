import { prepareTour } from '../tour/prepareTour';
import { script, untilInterrupted } from './processes';
import { startTestSite } from './startTestSite';
import { TEST_SITE } from './testSite';

script(async (defer) => {
  await startTestSite(defer);
  await prepareTour();
  console.log(`The test site is up at ${TEST_SITE.url}. \`npm run emulators:build\` puts the current code on it.`);
  await untilInterrupted();
});
