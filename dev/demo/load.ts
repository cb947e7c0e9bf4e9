import { addDays, workload } from '@fifthset/domain';
import { logSession } from '../../test/emulator/sessions';
import type { DemoClub } from './club';

const RPE = 7;
const DAYS_AGO = [1, 2, 4];

/** Adds beach sessions to this week until each athlete has her ratio, so that the board shows every band. */
export async function seedOverloads({ server, people, today }: DemoClub): Promise<void> {
  for (const athlete of Object.values(people)) {
    if (!athlete.ratio) continue;

    const { acute, chronic } = workload(await server.db.require('loadSummaries', athlete.id), today);
    // Extra load raises the acute load by all of itself, and the chronic load by a quarter.
    const extra = (athlete.ratio * chronic - acute) / (1 - athlete.ratio / 4);
    const durationMin = Math.max(20, Math.round(extra / RPE / DAYS_AGO.length));

    for (const daysAgo of DAYS_AGO) {
      await logSession(athlete, {
        kind: 'activity',
        name: 'Beach volleyball',
        date: addDays(today, -daysAgo),
        rpe: RPE,
        durationMin,
      });
    }
  }
}
