import { groupBy } from '@fifthset/domain';
import type { Handler } from '../../server/area';
import { inParallel } from '../../server/inParallel';
import { dayInZone } from '../../server/zones';
import { requireSelfOrCoach } from './guards';

export const setWorkingMaxes: Handler<'setWorkingMaxes'> = async ({ changes }, context) => {
  const { caller, db, now } = context;
  const byAthlete = groupBy(changes, ({ athleteId }) => athleteId);
  await requireSelfOrCoach([...byAthlete.keys()], context);
  const date = dayInZone(now, caller.timeZone);

  await inParallel([...byAthlete], ([athleteId, hers]) =>
    db.transaction(async (tx) => {
      const maxes = new Map(Object.entries((await tx.get('workingMaxes', athleteId))?.byExercise ?? {}));
      const setBy = athleteId === caller.id ? 'athlete' : 'coach';

      for (const { exercise, kg } of hers) {
        if (kg === null) maxes.delete(exercise.id);
        else maxes.set(exercise.id, { exerciseName: exercise.name, kg, date, setBy });
      }
      tx.set('workingMaxes', athleteId, { byExercise: Object.fromEntries(maxes) });
    }),
  );
};
