import { completionOf, groupBy, soonestFirst, standingOf, type Assignment, type Completion } from '@fifthset/domain';
import type { Athlete, AthleteWork } from '../../types/assignments';

/** Each athlete with her own assignments, as they stand on her day. */
export function workByAthlete(athletes: readonly Athlete[], assignments: readonly Assignment[]): AthleteWork[] {
  const byAthlete = groupBy(assignments, ({ athleteId }) => athleteId);
  return athletes.map((athlete) => ({
    ...athlete,
    work: (byAthlete.get(athlete.id) ?? [])
      .sort(soonestFirst)
      .map((assignment) => ({ assignment, standing: standingOf(assignment, athlete.today) })),
  }));
}

export function completionAcross(athletes: readonly AthleteWork[]): Completion {
  return completionOf(athletes.flatMap(({ work }) => work.map(({ standing }) => standing)));
}
