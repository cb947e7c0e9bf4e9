import { LOOPBACK, siteAt } from '../test/emulator/site';

export const DEV_SITE = siteAt(LOOPBACK, Number(process.env.FIFTHSET_PORT ?? 8500));
