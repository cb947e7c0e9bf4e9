import { pushLog } from '@fifthset/dev/standIns/serverClient';
import { urlOf } from './site';
import { TEST_SITE } from './testSite';

/** What the emulator's Functions have pushed to a person, oldest first. Pushes follow a trigger, so poll it. */
export function pushesTo({ id }: { id: string }) {
  return pushLog(urlOf(TEST_SITE, 'standIns')).sentTo(id);
}
