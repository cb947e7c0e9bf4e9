import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import Papa from 'papaparse';
import { localDay, unique, type Day } from '@fifthset/domain';
import { SetupError } from '../../test/emulator/processes';

const DELIMITERS = [',', ';', '\t', '|'];
const CLEAR_DATES = ['yyyy-M-d', 'yyyy/M/d', 'yyyyMMdd', 'd.M.yy', 'd MMMM yy', 'd-MMMM-yy', 'MMMM d, yy', 'MMMM d yy'];
const ORDERED_DATES = { dmy: ['d/M/yy', 'd-M-yy'], mdy: ['M/d/yy', 'M-d-yy'] };
const TIME_OF_DAY = /(T|,? )\d{1,2}:\d\d.*$/;

export type DateOrder = keyof typeof ORDERED_DATES;
export type Row<Column extends string> = Record<Column, string> & { line: number; athlete: string; date: Day };

function readDate(text: string, order: DateOrder): Day | undefined {
  const patterns = [...CLEAR_DATES, ...ORDERED_DATES[order]].flatMap((short) =>
    unique([short, short.replace(/\byy$/, 'yyyy')]),
  );
  for (const pattern of patterns) {
    const date = parse(text.replace(TIME_OF_DAY, ''), pattern, new Date());
    // `yyyy` also takes the 30 of 30/06/21, as the year 30.
    if (isValid(date) && date.getFullYear() >= 1970) return localDay(date.getTime());
  }
  return undefined;
}

/** One date such as 30/06/2021 settles the order of day and month for the whole file. */
function readDates(rows: { line: number; date: string }[], given?: DateOrder): Map<string, Day | undefined> {
  const texts = unique(rows.map(({ date }) => date));
  const readAs = (order: DateOrder): Map<string, Day | undefined> =>
    new Map(texts.map((text) => [text, readDate(text, order)]));
  if (given) return readAs(given);

  const [dmy, mdy] = [readAs('dmy'), readAs('mdy')];
  const telling = texts.find((text) => !dmy.get(text) !== !mdy.get(text));
  if (telling) return dmy.get(telling) ? dmy : mdy;

  const unclear = rows.find(({ date }) => dmy.get(date) !== mdy.get(date));
  if (!unclear) return dmy;
  const { line, date } = unclear;
  throw new SetupError(
    `Line ${line}: "${date}" could be ${dmy.get(date)} or ${mdy.get(date)}. Add --dates dmy or --dates mdy.`,
  );
}

/** A CSV file's rows about athletes and days. `headings` tells each further column by its heading in lower case. */
export function readTable<Column extends string>(
  text: string,
  headings: Record<Column, RegExp>,
  order?: DateOrder,
): Row<Column>[] {
  const wanted = Object.entries<RegExp>({ athlete: /^(athlete|player|name)\b/, date: /\bdate\b/, ...headings });
  const placesIn = (cells: string[]): number[][] =>
    wanted.map(([, heading]) =>
      cells.flatMap((cell, place) => (heading.test(cell.toLowerCase().replaceAll('_', ' ')) ? place : [])),
    );
  const isHeader = (cells: string[]): boolean =>
    unique(placesIn(cells).flatMap(([place]) => place ?? [])).length === wanted.length;

  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
    const lines = data.map((cells) => cells.map((cell) => cell.normalize('NFKC').replace(/\s+/g, ' ').trim()));
    const header = lines.find(isHeader);
    if (!header) continue;
    if (errors[0]) throw new SetupError(`Line ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);

    const places = placesIn(header);
    const rivals = places.find(({ length }) => length > 1)?.map((place) => `"${header[place]}"`);
    if (rivals) throw new SetupError(`The columns ${rivals.join(' and ')} mean the same here. Keep one of them.`);

    const start = lines.indexOf(header);
    const rows = lines.flatMap((cells, index) => {
      if (index <= start || cells.every((cell) => !cell) || isHeader(cells)) return [];
      if (cells.slice(header.length).some(Boolean))
        throw new SetupError(`Line ${index + 1} has more cells than the header.`);
      const named = wanted.map(([name], column) => [name, cells[places[column]?.[0] ?? -1] ?? '']);
      return { ...Object.fromEntries(named), line: index + 1 } as Row<Column>;
    });

    const dates = readDates(rows, order);
    return rows.map((row) => {
      const date = dates.get(row.date);
      if (!date)
        throw new SetupError(
          `Line ${row.line}: "${row.date}" is not a date. Write it like 2021-06-30, or remove the line.`,
        );
      if (!row.athlete) throw new SetupError(`Line ${row.line} names no athlete.`);
      return { ...row, date };
    });
  }
  throw new SetupError(`No line has the headings ${wanted.map(([name]) => name).join(', ')}.`);
}
