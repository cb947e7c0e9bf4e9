import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BUILT_IN_EXERCISES,
  exerciseInfo,
  newExerciseDetails,
  planContentSchema,
  supersetLabels,
  type PlanContent,
} from '@fifthset/domain';
import { readPlanText, writePlanText } from '@fifthset/domain/text';
import { paste } from './plans';

const RUN = { seed: 20270809, numRuns: 600 };

const PIECES =
  `Squat|Plank|Exercise|Sets|Reps|Weight|Notes|Day|Week|Monday|Superset|rounds|Cue:|Plan:|A1|1b.|x|×|@|kg|lb|%|s|min|m|cm|rest|each side|BW|of|per week|0|1|2|3|5|8|12|60|999|3x5|1:30|2,5|,|;|.|-|/|+|&|(|)|"|'|*|:|~|💪|\ud83d|constructor|\t|\n|\n| | | | `.split(
    '|',
  );
const noise = fc.array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' }).map((pieces) => pieces.join(''));
const start = fc.constantFrom('', 'Squat 3x5', 'Squat 3x5\n', 'Day;Exercise;Sets;Reps;Weight\n');

test('any text gives a valid plan or none, and no line is both an item and a problem', () => {
  fc.assert(
    fc.property(start, fc.oneof(noise, noise, fc.string({ unit: 'binary' })), (first, rest) => {
      const { items, problems } = readPlanText(first + rest);
      expect(items.filter(({ line }) => problems.some((problem) => problem.line === line))).toEqual([]);

      const { content } = paste(first + rest);
      if (content.items.length > 0) expect(planContentSchema.safeParse(content).error).toBeUndefined();
    }),
    RUN,
  );
});

test('no number added to a line goes unnoticed', () => {
  const line = fc.constantFrom(
    'Squat 3x5 @ 60kg rest 90s',
    '4 x 3 Clean 75%',
    'Plank 3x30s each side',
    'Squat 60kg x 10, 70kg x 8',
  );
  const extra = fc.tuple(
    fc.constantFrom('', '@', 'x', '(', '+', '- ', ', ', 'rest ', 'RPE '),
    fc.constantFrom('', 'kg', '%', 's', 'm', 'cm', ' reps', ' sets', 'x2'),
  );

  fc.assert(
    fc.property(line, extra, fc.nat(), (clean, [before, after], place) => {
      const words = clean.split(' ');
      words.splice(1 + (place % words.length), 0, `${before}17${after}`);
      const { items, problems } = readPlanText(words.join(' '));
      const shows = JSON.stringify(items).includes('17') || items.some(({ sets }) => sets.length >= 17);
      expect(shows || problems.length > 0, words.join(' ')).toBe(true);
    }),
    RUN,
  );
});

test.each(['1', '1,', '"', ' "', '(', ' ', 'a', 'a-', '*', '\n', '3x5\n', 'Exercise,Sets\n"\n'])(
  '100 KB of %j is read to the end',
  (piece) => {
    const row = `${piece.repeat(1980 / piece.length)}\n`;
    expect(readPlanText(`${row.repeat(50)}Monday\nSquat 3x5`).items.at(-1)?.name).toBe('Squat');
  },
);

const AWKWARD_NAMES = [
  '21s',
  '3x3 drill',
  'Monday special',
  'A1 hop',
  'Rest',
  '24" box step',
  'Curl, "strict"',
  'Row or ski',
  'Spike 🏐',
  '1. Serve',
  'Core',
  'Assisted dip',
  'Exercise, sets',
  '*',
  'Cue: jump',
  '45 lb plate pinch',
];
const LIBRARY = [
  ...BUILT_IN_EXERCISES,
  ...AWKWARD_NAMES.map((name, index) => ({ ...newExerciseDetails(name), id: `own-${index}` })),
];

const whole = (min: number, max: number) => fc.integer({ min, max });
const hundredths = (min: number, max: number) =>
  fc.oneof(
    whole(Math.ceil(min), max),
    whole(min * 100, max * 100).map((value) => value / 100),
  );

const reps = fc.oneof(fc.record({ reps: whole(1, 100) }), fc.record({ reps: whole(1, 8), repsMax: whole(9, 100) }));
const target = fc
  .tuple(
    fc.option(reps),
    fc.oneof(
      fc.constant({}),
      fc.record(
        { seconds: hundredths(1, 14_400), metres: hundredths(1, 5000), centimetres: whole(1, 400) },
        { requiredKeys: [] },
      ),
    ),
    fc.oneof(
      fc.record({ kind: fc.constant('kg' as const), kg: hundredths(0, 500) }),
      fc.record({ kind: fc.constant('percent' as const), percent: hundredths(1, 150) }),
      fc.record({ kind: fc.constantFrom('bodyweight' as const, 'choice' as const) }),
    ),
  )
  .map(([counted, others, load]) => ({ ...counted, ...others, load }));

const item = fc.record({
  exercise: fc
    .oneof(fc.constantFrom(...LIBRARY), fc.constantFrom(...LIBRARY.slice(-AWKWARD_NAMES.length)))
    .map(exerciseInfo),
  sets: fc
    .array(fc.tuple(whole(1, 15), target), { minLength: 1, maxLength: 2 })
    .map((runs) => runs.flatMap(([count, set]) => Array(count).fill(set))),
  restSec: whole(0, 900),
  cue: fc.constantFrom(
    '',
    'Chest up',
    'Tempo 31X1 @ RPE 8; rest 2-3 min',
    '*Fast* 💥 ~ish~',
    'Slow,',
    'Same for each, exercise, sets',
  ),
  superset: fc.constantFrom(null, 'a', 'b'),
  weeklyStep: fc.option(
    fc.record({ unit: fc.constantFrom('kg', 'percent', 'reps', 'seconds'), amount: hundredths(0.25, 100) }),
  ),
});

const name = fc.constantFrom('Day 1', 'Lower', 'Upper – push', 'Heavy (45 min)', 'Legs:', ...AWKWARD_NAMES);
const day = fc.record({
  name,
  plannedMin: fc.option(whole(1, 720)),
  plannedRpe: whole(1, 10),
  items: fc.array(item, { minLength: 1, maxLength: 4 }),
});

const plan = fc
  .tuple(name, whole(1, 16), fc.subarray([1, 4, 8, 16]), fc.array(day, { minLength: 1, maxLength: 7 }))
  .map(([title, weeks, lighter, days]): PlanContent => ({
    name: title,
    weeks,
    lighterWeeks: lighter.filter((week) => week <= weeks),
    days: days.map(({ items, ...details }, index) => ({ ...details, id: `d${index}` })),
    items: days.flatMap(({ items }, index) =>
      items.map((details, place) => ({ ...details, id: `i${index}-${place}`, dayId: `d${index}` })),
    ),
  }));

function withoutIds({ days, items, ...settings }: PlanContent) {
  return {
    ...settings,
    days: days.map(({ id: ownDay, ...details }) => {
      const own = items.filter(({ dayId }) => dayId === ownDay);
      return { ...details, labels: supersetLabels(own), items: own.map(({ id, dayId, superset, ...rest }) => rest) };
    }),
  };
}

test('a plan that is copied out reads back the same', () => {
  fc.assert(
    fc.property(plan, (original) => {
      const text = writePlanText(original);
      const { content, lines } = paste(text, LIBRARY);
      expect(
        lines.flatMap(({ flag }) => flag ?? []),
        text,
      ).toEqual([]);
      expect(withoutIds(content), text).toEqual(withoutIds(original));
    }),
    { ...RUN, numRuns: 100 },
  );
});
