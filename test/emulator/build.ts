import { bundleDevFunctions } from './emulators';
import { script } from './processes';
import { TEST_SITE } from './testSite';
import { exportWebApp } from './webApp';

script(() => Promise.all([bundleDevFunctions(TEST_SITE), exportWebApp()]));
