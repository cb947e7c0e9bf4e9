import { setTimeout as sleep } from 'node:timers/promises';
import {
  addDays,
  boardRows,
  CHRONIC_DAYS,
  localInstant,
  MINUTE_MS,
  newOwnedId,
  SECOND_MS,
  sessionLoad,
  sessionWrite,
  sum,
  type BoardRow,
  type Credentials,
} from '@fifthset/domain';
import { connectClient } from '../../test/emulator/client';
import { SetupError } from '../../test/emulator/processes';
import type { Site } from '../../test/emulator/site';
import type { Training } from './trainingLog';

/** How long the board may stand still before the Functions count as stuck. */
const PATIENCE_MS = 3 * MINUTE_MS;

/** Logs the trainings as the athlete's phone would: through the outbox, the sync and the rules. */
export async function sendTrainings(site: Site, athlete: Credentials, trainings: readonly Training[]): Promise<void> {
  const { userId, sync, outbox, close } = await connectClient(site, athlete);
  for (const { date, rpe, minutes } of trainings) {
    const session = { id: newOwnedId(userId), athleteId: userId, name: 'Training', date, rpe, durationMin: minutes };
    await sync.save(sessionWrite({ ...session, kind: 'activity', startedAt: localInstant(date) }));
  }
  await sync.flush();
  await close();

  const { length } = outbox.getState().entries;
  if (length > 0) throw new SetupError(`The server refused ${length} of the trainings.`);
}

function hasCaughtUp({ summary, today }: BoardRow, sent: readonly Training[]): boolean {
  const from = addDays(today, 1 - CHRONIC_DAYS);
  const counted = sum(Object.entries(summary.days).map(([date, load]) => (date >= from ? load : 0)));
  const logged = sum(sent.map(({ date, rpe, minutes }) => (date >= from ? sessionLoad(rpe, minutes) : 0)));
  return counted === logged && summary.firstLoadOn !== null;
}

/** The board as the coach's app reads it, once the Functions have counted all that each athlete, by id, has sent. */
export async function settledBoard(site: Site, coach: Credentials, sent: Map<string, Training[]>): Promise<BoardRow[]> {
  const { userId, documents, close } = await connectClient(site, coach);
  let progress = { done: -1, at: Date.now() };

  while (Date.now() - progress.at < PATIENCE_MS) {
    const summaries = await documents.list('loadSummaries', { where: [['coachIds', 'array-contains', userId]] });
    const rows = boardRows(summaries, Date.now());
    const done = rows.filter((row) => hasCaughtUp(row, sent.get(row.id) ?? [])).length;
    if (done > progress.done) {
      progress = { done, at: Date.now() };
      console.log(`On the board: ${done} of ${sent.size} athletes`);
    }
    if (done === sent.size) return close().then(() => rows);
    await sleep(2 * SECOND_MS);
  }
  throw new SetupError('The board has stopped changing. Look for errors in the emulators’ log.');
}
