import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { agrees, readRatios, readTrainingLog } from '@fifthset/dev/replay/trainingLog';
import { sessionLoad, workload, type Day } from '@fifthset/domain';

const folder = process.env.SOCCERMON_DIR ?? '';
const read = (name: string) => readFileSync(join(folder, name), 'utf8');

test.skipIf(!folder)('workload agrees with all 13,463 ratios that SoccerMon published', () => {
  const { trainings, refused } = readTrainingLog(read('sessions.csv'));
  const histories: Record<string, { firstLoadOn: Day; days: Record<Day, number> }> = {};
  for (const { athlete, date, rpe, minutes } of trainings) {
    const history = (histories[athlete] ??= { firstLoadOn: date, days: {} });
    history.days[date] = (history.days[date] ?? 0) + sessionLoad(rpe, minutes);
    if (date < history.firstLoadOn) history.firstLoadOn = date;
  }

  const published = readRatios(read('published-acwr.csv'));
  expect(refused).toHaveLength(3);
  expect(published).toHaveLength(13_463);
  expect(
    published.filter(({ athlete, date, ratio }) => !agrees(workload(histories[athlete]!, date).ratio, ratio)),
  ).toEqual([]);
});
