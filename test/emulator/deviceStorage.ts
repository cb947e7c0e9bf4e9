import { logFromTargets, openWorkout, pauseTabata, startTabata, type Doc, type Workout } from '@fifthset/domain';
import { openStores } from '@fifthset/frontend/src/store';
import { accountStorage } from '@fifthset/frontend/src/store/scopedStorage';
import { memoryStorage } from './memoryStorage';

/** What a device holds when its user has begun a workout and, given a template, has paused a Tabata. */
export async function storageMidWorkout(userId: string, { name, items }: Workout, tabata?: Doc<'tabataTemplates'>) {
  const storage = memoryStorage();
  const stores = await openStores(accountStorage(storage, userId));

  stores.liveWorkout.setState({
    open: openWorkout(userId, { name, planId: null, assignmentId: null }, Date.now()),
    log: logFromTargets(items, { maxesKg: { 'back-squat': 67.5 }, lastSets: {} }),
  });
  if (tabata) stores.tabataRun.setState({ run: pauseTabata(startTabata(tabata, 0), 15_000) });

  const keys = await storage.getAllKeys();
  const entries = keys.map(async (key) => [key, String(await storage.getItem(key))] as const);
  return Object.fromEntries(await Promise.all(entries));
}
