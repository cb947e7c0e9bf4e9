import { UNAPPROVED, withStanding } from '@fifthset/domain';
import type { Context } from '../server/area';
import type { Database } from '../server/database';
import { inParallel } from '../server/inParallel';
import { teamsEverJoined } from '../teams/members';
import { saveAcrossTeams } from '../teams/rosters';
import { revoked } from './links';

async function comeOfAge(db: Database, userId: string): Promise<void> {
  // An adult gains neither a link nor a pending membership, so these lists need no lock.
  const teamIds = await teamsEverJoined(db, userId);
  const links = await db.list('guardianLinks', { where: [['minorId', '==', userId]] });

  await db.transaction(async (tx) => {
    const access = await tx.get('access', userId);
    if (!access?.awaitsAdulthood) return;

    const adult = { ...access, awaitsAdulthood: false, guardianIds: [], healthGuardianIds: [] };
    await saveAcrossTeams(tx, adult, teamIds, (roster) =>
      withStanding(roster, userId, { status: 'active', ...UNAPPROVED }),
    );
    for (const link of links) tx.set('guardianLinks', link.id, revoked(link));
  });
}

/** The rules end a guardian's access on the 18th birthday by the clock. This ends the links and the waiting. */
export async function sweep({ db, now }: Context): Promise<void> {
  const adults = await db.list('access', {
    where: [
      ['awaitsAdulthood', '==', true],
      ['adultAt', '<=', now],
    ],
  });
  await inParallel(adults, ({ id }) => comeOfAge(db, id));
}
