import { groupBy } from '../common';
import type { Team } from './records';

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Alphabetical, with U9 before U12. */
export const compareNames = collator.compare;

/** Teams by name, each followed by its subgroups. A subgroup whose team is not among them stands by itself. */
export function inTreeOrder(teams: readonly Team[]): Team[] {
  const sorted = [...teams].sort((a, b) => compareNames(a.name, b.name));
  const ids = new Set<string | null>(teams.map(({ id }) => id));
  const children = groupBy(sorted, ({ parentTeamId }) => parentTeamId);

  return sorted
    .filter(({ parentTeamId }) => !ids.has(parentTeamId))
    .flatMap((top) => [top, ...(children.get(top.id) ?? [])]);
}
