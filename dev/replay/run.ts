import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { addDays, daysBetween, field, formatRatio, groupBy, localDay, type BoardRow, type Day } from '@fifthset/domain';
import { createTeam, joinTeam } from '../../test/emulator/club';
import { openLocalServer } from '../../test/emulator/localServer';
import { script, SetupError } from '../../test/emulator/processes';
import { urlOf } from '../../test/emulator/site';
import { DEV_SITE } from '../site';
import type { DateOrder } from './readTable';
import { sendTrainings, settledBoard } from './replay';
import { agrees, readRatios, readTrainingLog, toReplay, type Training } from './trainingLog';

const USAGE = 'Usage: npm run replay -- FILE --until YYYY-MM-DD [--ratios FILE] [--dates dmy|mdy]';

function readOptions(): { file: string; until: Day; ratios?: string; dates?: DateOrder } {
  const text = { type: 'string' } as const;
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { until: text, ratios: text, dates: text },
    });
    const [file, ...others] = positionals;
    const { ratios, dates } = values;
    const until = field.day.safeParse(values.until).data;

    if (!file || others.length > 0) throw new Error('Name one training log.');
    if (!until) throw new Error('--until needs the last day to replay.');
    if (dates !== undefined && dates !== 'dmy' && dates !== 'mdy') throw new Error('--dates is dmy or mdy.');
    return { file, until, ratios, dates };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n${USAGE}`);
  }
}

function readFile<T>(file: string, read: (text: string) => T): T {
  try {
    // npm runs a script in the project's root, and says where it was called from.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
    return read(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new SetupError(`${file}: ${(error as Error).message}`);
  }
}

function printBoard(board: BoardRow[]): void {
  console.table(
    board.map(({ summary, ratio, band, acute }) => ({
      athlete: summary.name,
      ratio: ratio === null ? '' : formatRatio(ratio),
      band,
      'last 7 days': acute,
    })),
  );
  console.log([...groupBy(board, ({ band }) => band)].map(([band, { length }]) => `${length} ${band}`).join(', '));
}

function compare(board: BoardRow[], published: { athlete: string; ratio: number }[]): void {
  const shown = new Map(board.map(({ summary, ratio }) => [summary.name, ratio]));
  const differences = published
    .filter(({ athlete, ratio }) => !agrees(shown.get(athlete), ratio))
    .map(({ athlete, ratio }) => `${athlete}: published ${ratio}, on the board ${shown.get(athlete) ?? 'none'}`);

  console.log(`${published.length - differences.length} of ${published.length} published ratios agree with the board.`);
  if (differences.length > 0) throw new SetupError(differences.join('\n'));
}

script(async () => {
  const { file, until, ratios, dates } = readOptions();
  const log = readFile(file, (text) => readTrainingLog(text, dates));
  const published = ratios
    ? readFile(ratios, (text) => readRatios(text, dates)).filter(({ date }) => date === until)
    : null;
  for (const reason of log.refused) console.log(`Refused. ${reason}`);

  const athletes = toReplay(log.trainings, until);
  if (athletes.size === 0) throw new SetupError(`${file} has no training on or before ${until}.`);
  if (published?.length === 0) throw new SetupError(`${ratios} has no ratio for ${until}.`);
  await fetch(urlOf(DEV_SITE, 'auth')).catch(() => {
    throw new SetupError('Fifth Set is not running. Start it with `npm run dev` in another terminal.');
  });

  const server = openLocalServer(DEV_SITE);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const coach = await server.signUp('Replay Coach', { role: 'coach', timeZone });
  const team = await createTeam(coach, `Replay to ${until}`);
  const shift = daysBetween(until, localDay(Date.now()));
  const count = (logs: Map<string, Training[]>): number => [...logs.values()].flat().length;

  const sent = new Map<string, Training[]>();
  for (const [name, trainings] of athletes) {
    const athlete = await server.signUp(name, { timeZone });
    const shifted = trainings.map((training) => ({ ...training, date: addDays(training.date, shift) }));
    await joinTeam(athlete, team);
    await sendTrainings(DEV_SITE, athlete, shifted);
    sent.set(athlete.id, shifted);
    console.log(`Sent ${count(sent)} of ${count(athletes)} trainings`);
  }

  const board = await settledBoard(DEV_SITE, coach, sent);
  printBoard(board);
  console.log(`See it at ${DEV_SITE.url}/load as ${coach.email}, password ${coach.password}`);
  if (published) compare(board, published);
});
