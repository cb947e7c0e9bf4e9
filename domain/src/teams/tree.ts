import { compareNames, groupBy } from '../common';
import type { Team } from './records';

/** Teams by name, each followed by its subgroups. A subgroup whose team is not among them stands by itself. */
export function inTreeOrder(teams: readonly Team[]): Team[] {
  const sorted = [...teams].sort((a, b) => compareNames(a.name, b.name));
  const ids = new Set<string | null>(teams.map(({ id }) => id));
  const children = groupBy(sorted, ({ parentTeamId }) => parentTeamId);

  return sorted
    .filter(({ parentTeamId }) => !ids.has(parentTeamId))
    .flatMap((top) => [top, ...(children.get(top.id) ?? [])]);
}
