import { LOOPBACK, siteAt } from './site';

/** Tests have their own ports and keep no data, so they can run beside `npm run dev`. */
export const TEST_SITE = siteAt(LOOPBACK, Number(process.env.FIFTHSET_TEST_PORT ?? 8600));
