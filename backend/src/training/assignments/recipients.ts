import { unique, type Audience, type Recipient } from '@fifthset/domain';
import type { Reader } from '../../server/reader';
import { dayInZone } from '../../server/zones';

function recipientOf(summary: { id: string; teamIds: string[]; timeZone: string }, now: number): Recipient {
  return { id: summary.id, teamIds: summary.teamIds, today: dayInZone(now, summary.timeZone) };
}

/** A load summary has an athlete's teams and zone, and changes in the same transaction as her memberships. */
export async function readRecipients(reader: Reader, athleteIds: string[], now: number): Promise<Recipient[]> {
  const summaries = await reader.getAll('loadSummaries', unique(athleteIds).sort());
  return summaries.map((summary) => recipientOf(summary, now));
}

/** Everyone whom an audience could reach. `reachOf` says whether it does. */
export async function candidateIds(reader: Reader, { groups, selfId }: Audience): Promise<string[]> {
  const lists = await Promise.all(
    groups.map(async ({ teamId, athleteIds }) => {
      if (athleteIds) return athleteIds;
      const athletes = await reader.pick('loadSummaries', [], { where: [['teamIds', 'array-contains', teamId]] });
      return athletes.map(({ id }) => id);
    }),
  );
  return [...lists.flat(), ...(selfId ? [selfId] : [])];
}
