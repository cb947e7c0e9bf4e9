import { MINUTE_MS, roundTo, sum, unique } from '../../common';
import { sessionLoad } from '../../load/sessionLoad';
import type { Write } from '../../sync/entries';
import type { WorkoutItem } from '../prescription';
import { isWorkingSet, jumpsOf, volumeOf } from '../sets';
import type { LoggedSet, Session } from './records';

export type SessionWrite = Extract<Write, { sets: unknown }>;

/** What an athlete tells about a finished session. The rest of the record follows from it. */
export interface SessionFacts
  extends
    Pick<Session, 'id' | 'athleteId' | 'kind' | 'name' | 'date' | 'startedAt' | 'durationMin'>,
    Partial<Pick<Session, 'note' | 'assignmentId' | 'planId' | 'eventId' | 'items'>> {
  rpe: number;
  sets?: readonly LoggedSet[];
}

function totalsOf(items: readonly WorkoutItem[], sets: readonly LoggedSet[]): Session['totals'] {
  const exercises = new Map(items.map(({ id, exercise }) => [id, exercise]));
  const working = sets.filter(isWorkingSet).flatMap((set) => {
    const exercise = exercises.get(set.itemId);
    return exercise ? [{ exercise, set }] : [];
  });

  return {
    setsDone: working.length,
    setsPlanned: sum(items.map((item) => item.sets.length)),
    volumeKg: roundTo(sum(working.map(({ exercise, set }) => volumeOf(exercise, set))), 2),
    jumps: sum(working.map(({ exercise, set }) => jumpsOf(exercise, set))),
  };
}

/** A finished workout or activity, ready for the outbox. */
export function sessionWrite({ items = [], sets = [], ...facts }: SessionFacts): SessionWrite {
  const { id, athleteId, kind, name, date, startedAt, durationMin, rpe } = facts;
  const { note = '', assignmentId = null, planId = null, eventId = null } = facts;

  return {
    collection: 'sessions',
    sets,
    record: {
      id,
      athleteId,
      kind,
      name,
      status: 'finished',
      date,
      startedAt,
      endedAt: startedAt + durationMin * MINUTE_MS,
      durationMin,
      rpe,
      load: sessionLoad(rpe, durationMin),
      note,
      assignmentId,
      planId,
      eventId,
      items,
      exerciseIds: unique(sets.filter(({ done }) => done).map(({ exerciseId }) => exerciseId)),
      totals: totalsOf(items, sets),
    },
  };
}
