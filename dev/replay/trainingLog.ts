import { addDays, field, groupBy, parseDecimal, type Day } from '@fifthset/domain';
import { SetupError } from '../../test/emulator/processes';
import { readTable, type DateOrder } from './readTable';

/** Today's ratio, and last week's for the trend. */
const REPLAYED_DAYS = 35;

export interface Training {
  athlete: string;
  date: Day;
  rpe: number;
  minutes: number;
}

/** Identical rows are separate trainings. A row whose RPE or minutes the app would refuse is left out, and named. */
export function readTrainingLog(text: string, order?: DateOrder): { trainings: Training[]; refused: string[] } {
  const trainings: Training[] = [];
  const refused: string[] = [];

  for (const { line, athlete, date, ...typed } of readTable(
    text,
    { rpe: /\brpe\b/, minutes: /^(duration|min(ute)?s?)\b/ },
    order,
  )) {
    const rpe = field.rating.safeParse(parseDecimal(typed.rpe)).data;
    const minutes = field.minutes.safeParse(parseDecimal(typed.minutes.replace(/min$/i, ''))).data;

    if (!rpe)
      refused.push(`Line ${line}: RPE "${typed.rpe}" is not a whole number from 1 to ${field.rating.maxValue}.`);
    else if (!minutes)
      refused.push(
        `Line ${line}: "${typed.minutes}" minutes is not a whole number from 1 to ${field.minutes.maxValue}.`,
      );
    else trainings.push({ athlete, date, rpe, minutes });
  }
  return { trainings, refused };
}

export function readRatios(text: string, order?: DateOrder): { athlete: string; date: Day; ratio: number }[] {
  return readTable(text, { acwr: /^(acwr|ratio)\b/ }, order).map(({ line, athlete, date, acwr }) => {
    if (!/^\d+([.,]\d+)?$/.test(acwr)) throw new SetupError(`Line ${line}: "${acwr}" is not a ratio.`);
    return { athlete, date, ratio: Number(acwr.replace(',', '.')) };
  });
}

/** Published ratios are rounded, some to two decimals. */
export function agrees(ratio: number | null | undefined, published: number): boolean {
  return typeof ratio === 'number' && Math.abs(ratio - published) <= 0.006;
}

/** Each athlete's last weeks up to `until`, oldest first, after her very first training, which starts the wait for a ratio. */
export function toReplay(trainings: readonly Training[], until: Day): Map<string, Training[]> {
  const from = addDays(until, 1 - REPLAYED_DAYS);
  const oldestFirst = trainings.filter(({ date }) => date <= until).sort((a, b) => a.date.localeCompare(b.date));
  const byAthlete = [...groupBy(oldestFirst, ({ athlete }) => athlete)];

  return new Map(
    byAthlete.map(([athlete, own]) => [athlete, own.filter(({ date }, index) => index === 0 || date >= from)]),
  );
}
