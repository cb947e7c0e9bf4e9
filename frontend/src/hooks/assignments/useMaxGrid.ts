import { useMemo, useState } from 'react';
import { compareNames, exerciseRecordId, suggestedMax, type WorkingMaxes } from '@fifthset/domain';
import type { Athlete, Lift, MaxEntry } from '../../types/assignments';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocumentsByKey, type Paged } from '../useDocuments';

/** More athletes than one team has. */
const FIRST_ROWS = 32;

type MaxesByAthlete = Map<string, WorkingMaxes['byExercise']>;

export function useStoredMaxes(athletes: readonly Athlete[]): Loadable<MaxesByAthlete> {
  const athleteIds = athletes.map(({ id }) => id);
  const stored = useDocumentsByKey('workingMaxes', athleteIds);
  return useMemo(
    () => mapLoadable(stored, (found) => new Map(found.map(({ id, byExercise }) => [id, byExercise]))),
    [stored],
  );
}

/** The exercises that are asked for, in that order, then all others in which someone has a max. */
export function useLifts(athletes: readonly Athlete[], wanted: readonly Lift[]): Lift[] {
  const known = [...(useStoredMaxes(athletes).data?.values() ?? [])]
    .flatMap((maxes) => Object.entries(maxes).map(([id, { exerciseName }]) => ({ id, name: exerciseName })))
    .sort((a, b) => compareNames(a.name, b.name));

  const lifts = new Map<string, Lift>();
  for (const lift of [...wanted, ...known]) if (!lifts.has(lift.id)) lifts.set(lift.id, lift);
  return [...lifts.values()];
}

export interface MaxRow extends Athlete {
  entries: MaxEntry[];
}

/** Each cell's suggestion takes a read of its own, so a whole club's rows come a page at a time. */
export function useMaxGrid(athletes: readonly Athlete[], lifts: readonly Lift[]): Paged<MaxRow> {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const shown = athletes.slice(0, limit);
  const recordIds = shown.flatMap((athlete) => lifts.map((lift) => exerciseRecordId(athlete.id, lift.id)));
  const found = useDocumentsByKey('exerciseRecords', recordIds, { holdPrevious: true });
  const records = new Map(found.data?.map((record) => [record.id, record]));

  const rows = mapLoadable(useStoredMaxes(athletes), (maxes) =>
    shown.map((athlete) => ({
      ...athlete,
      entries: lifts.map((lift) => {
        const max = maxes.get(athlete.id)?.[lift.id];
        const record = records.get(exerciseRecordId(athlete.id, lift.id));
        return { athlete, lift, max, suggestion: record ? suggestedMax(record, max) : null };
      }),
    })),
  );
  return { ...rows, loadMore: rows.data && limit < athletes.length ? () => setLimit(limit * 2) : undefined };
}
