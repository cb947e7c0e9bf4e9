import type { WorkoutItem } from '../prescription';

type Groupable = Pick<WorkoutItem, 'id' | 'superset'>;

/** The items in runs: each superset together, and every other item alone. */
export function runsOf<T extends Groupable>(items: readonly T[]): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && item.superset !== null && run[0]?.superset === item.superset) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Names each superset after its first item, so that no two share a name and none has a single member. */
function fromRuns<T extends Groupable>(runs: readonly T[][]): T[] {
  return runs.flatMap((run) => {
    const superset = run.length > 1 ? (run[0]?.id ?? null) : null;
    return run.map((item) => (item.superset === superset ? item : { ...item, superset }));
  });
}

export function tidySupersets<T extends Groupable>(items: readonly T[]): T[] {
  return fromRuns(runsOf(items));
}

/** Joins an item to the one above it, or parts them if they were joined. */
export function toggleSuperset<T extends Groupable>(items: readonly T[], itemId: string): T[] {
  const runs: T[][] = [];
  for (const run of runsOf(items)) {
    const at = run.findIndex(({ id }) => id === itemId);
    if (at > 0) runs.push(run.slice(0, at), run.slice(at));
    else runs.push(at === 0 ? [...(runs.pop() ?? []), ...run] : run);
  }
  return fromRuns(runs);
}

/** For each item `A1`, `A2`, `B1` and so on, or null outside a superset. */
export function supersetLabels(items: readonly Groupable[]): (string | null)[] {
  let letterCode = 'A'.charCodeAt(0);
  return runsOf(items).flatMap((run) => {
    if (run.length === 1) return [null];
    const letter = String.fromCharCode(letterCode++);
    return run.map((_, index): string | null => `${letter}${index + 1}`);
  });
}
