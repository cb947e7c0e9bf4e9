import type { Push } from '@fifthset/backend/src/server/area';
import { randomId } from '@fifthset/domain';
import { openLocalServer } from '../emulator/localServer';
import { TEST_SITE } from '../emulator/testSite';

/** Every project that this test file has opened. */
export const projectIds: string[] = [];

/** A backend over an empty project of its own. No trigger runs until `settle` or `react` is called. */
export function testServer() {
  const pushes: Push[] = [];
  const deletedMedia: string[] = [];
  const projectId = `demo-${randomId()}`;
  projectIds.push(projectId);
  const server = openLocalServer(TEST_SITE, projectId, {
    notifier: { notify: async (userId, title, body) => void pushes.push({ userId, title, body }) },
    media: { delete: async (key) => void deletedMedia.push(key) },
  });
  return Object.assign(server, { projectId, pushes, deletedMedia });
}
