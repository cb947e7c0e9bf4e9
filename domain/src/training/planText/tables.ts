import Papa from 'papaparse';
import { readTokens } from './quantities';
import type { LineFlag } from './reading';
import { isVerbatim, tidyLine, withoutDecoration } from './tidy';
import { is } from './tokens';

const HEADERS = {
  name: /^(?:exercises?|movements?|lifts?|drills?|activity|(?:exercise )?name)$/,
  scheme: /^(?:sets? ?(?:[x×/&]|and) ?reps?|scheme|prescription)$/,
  sets: /^(?:(?:no|number|#) (?:of )?)?(?:sets|series|rounds)$/,
  reps: /^(?:(?:no|number|#) (?:of )?|target )?(?:reps?|repetitions?|rep range)(?: ?(?:\/|or) ?(?:time|duration|secs?|distance))*$/,
  time: /^(?:time|duration|hold|seconds|secs?|minutes|mins?)$/,
  distance: /^(?:distance|metres|meters|height)$/,
  load: /^(?:(?:target )?(?:weights?|load)|wt|kgs?|lbs?|percent(?:age)?|%? ?(?:of )?(?:1 ?rm|max)? ?%?)$/,
  intensity: /^intensity$/,
  rest: /^(?:rest|recovery)(?: time| period)?$/,
  cue: /^(?:coach(?:ing)? )?(?:notes?|cues?|comments?|remarks?|instructions?)$/,
  day: /^(?:day|session|workout)$/,
  week: /^(?:week|wk)$/,
  order: /^(?:#|no|nr|order|superset|group)$/,
  oneSet: /^set ?\d+$/,
};
type Role = keyof typeof HEADERS;

interface Column {
  title: string;
  role: Role | undefined;
  /** What the header adds to a plain number, as "Weight (lb)" does. */
  unit: string;
}

export interface Table {
  delimiter: string;
  columns: Column[];
}

/** Columns that were lined up with spaces, as in an e-mail. */
const SPACES = '  ';
/** Columns that were copied from a PDF, which leaves only their numbers to tell them apart. */
const ONE_SPACE = ' ';
const DELIMITERS = ['\t', '|', ';', ',', SPACES, ONE_SPACE];
const HEADER_UNIT =
  /%|\b(?:kgs?|lbs?|s|secs?|seconds|mins?|minutes|m|metres|meters|cm|yds?|percent|(?:per|each) (?:side|leg))\b/;

/** What a spreadsheet makes of "6-8": 6-Aug, Jun 8, 08.06.2027, 6/8/27 or 46181. */
const MONTH = '(?:jan|feb|m[aä]r|apr|ma[yi]|jun|jul|aug|sep|o[ck]t|nov|de[cz])[a-z]*';
const DATE = new RegExp(
  `^(?:\\d\\d?[ ./-]+${MONTH}.*|${MONTH}[ ./-]+\\d+|\\d{4}-\\d\\d-\\d\\d.*|\\d\\d?[./-]\\d\\d?[./-]\\d{4}.*|\\d\\d?/\\d\\d?/[23]\\d|\\d\\d?\\.\\d\\d?\\.\\d*|0\\d[./-]\\d+|[34]\\d{4})$`,
  'i',
);

function splitCells(line: string, delimiter: string): string[] {
  if (delimiter === SPACES) return line.trim().split(/ {2,}/);
  if (delimiter === ONE_SPACE) return line.trim().split(/ (?=\d|(?:sets|reps|weight|load|rest|bw)\b)/i);
  const row = delimiter === '|' ? line.trim().replace(/^\||\|$/g, '') : line;
  return (Papa.parse<string[]>(row, { delimiter, newline: '\r' }).data[0] ?? []).map((cell) =>
    cell.replace(/\s+/g, ' ').trim(),
  );
}

/** A title or a heading in a spreadsheet brings the empty cells of its row along. */
export function withoutEmptyCells(line: string): string {
  const delimiter = (isVerbatim(line) ? /([\t;,|])\1 *$/ : /^ *([\t;,|])|([\t;,|])(?:"")? *$/)
    .exec(line)
    ?.slice(1)
    .join('');
  const [only, another] = delimiter ? splitCells(line, delimiter).filter(Boolean) : [];
  return only && !another ? only : line.replace(/^"([^"]+)"$/, '$1');
}

function readColumn(cell: string): Column {
  const title = withoutDecoration(cell.replace(/_/g, ' '));
  const words = title.toLowerCase();
  const unit = HEADER_UNIT.exec(words)?.[0] ?? '';
  const forms = [words, words.replace(new RegExp(`(?:in )?(?:${HEADER_UNIT.source})(?: ?1 ?rm)?`), '')].map((form) =>
    form.replace(/[()[\].:,]/g, '').trim(),
  );
  const role = (Object.keys(HEADERS) as Role[]).find((name) => forms.some((form) => form && HEADERS[name].test(form)));
  // A column of one-rep maxes is not a column of targets.
  return { title, unit, role: role === 'load' && /rm|max/.test(words) && unit !== '%' ? undefined : role };
}

/** The table that a line is the header of. Of two columns for one thing, the second stays unknown. */
export function readHeader(line: string): Table | null {
  if (!/exercise|movement|lift|drill|activity|name/i.test(line)) return null;

  for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
    const seen = new Set<Role | undefined>([undefined]);
    const columns = splitCells(line, delimiter).map((cell) => {
      const column = readColumn(cell);
      const repeated = column.role !== 'oneSet' && seen.has(column.role);
      seen.add(column.role);
      return repeated ? { ...column, role: undefined } : column;
    });
    if (seen.has('name') && seen.size > 2) return { delimiter, columns };
  }
  return null;
}

/** A quoted cell may hold line breaks. */
export function endsInsideCell(text: string, { delimiter }: Table): boolean {
  if (!text.includes('"') || delimiter.includes(' ')) return false;
  return Papa.parse(text, { delimiter, newline: '\r' }).errors.some(({ code }) => code === 'MissingQuotes');
}

type Cell = Column & { text: string };

export interface TableRow {
  /** The row as a coach would write it on a line, so that both are read by the same rules. */
  content: string;
  day?: string;
  week?: string;
  flag?: LineFlag;
}

function withColumnUnit(cell: Cell | undefined, fallback = ''): string {
  if (!cell) return '';
  return /^(?:2 ?[x×])?[\d.,/ –-]*\d$|\+ ?[\d.,]+$/.test(cell.text)
    ? `${cell.text} ${cell.unit || fallback}`.trim()
    : cell.text;
}

function loadPhrase(cell: Cell | undefined, usesPounds: boolean): string {
  if (!cell || /^0(?:[.,]0+)?$/.test(cell.text)) return '';

  // A spreadsheet keeps 75% as 0.75.
  const share = /^0[.,]\d+$|^1(?:[.,]0+)?$/.test(cell.text) ? Number(cell.text.replace(',', '.')) : null;
  if (share && cell.unit === '%') return `@ ${(share * 100).toFixed(1)}%`;
  const certain = cell.role === 'load' && !usesPounds && (share ?? 1) === 1;
  // A cell that is one number holds a decimal, never two sets' weights.
  const written = cell.text.replace(/^[@+] ?/, '').replace(/^(\d+),(\d\d?)(?=$| ?[a-z%])/i, '$1.$2');
  const text = withColumnUnit({ ...cell, text: written }, certain ? 'kg' : '');
  return cell.role === 'load' ? `@ ${text}` : text;
}

function writeRow(cells: readonly Cell[], usesPounds: boolean): string {
  const cell = (role: Role): Cell | undefined => cells.find((candidate) => candidate.role === role);
  const label = /^(?:[a-t]\d\d?|\d\d?[a-h])\b/i.exec(cell('order')?.text ?? '')?.[0];
  const name = [label, tidyLine(cell('name')?.text ?? '').content].filter(Boolean).join(' ');
  const amounts = [cell('reps'), cell('distance'), cell('time')]
    .map((amount) => withColumnUnit(amount))
    .filter(Boolean);
  const sets = withColumnUnit(cell('sets'), 'sets').replace(/ ?x$/i, ' sets');

  const note = cell('cue')?.text ?? '';
  const noteTokens = readTokens(note);
  const prescribes =
    noteTokens.some((token) => is(token, 'perSide', 'rest', 'perWeek')) &&
    !noteTokens.some((token) => is(token, 'word'));

  const targets = [
    cell('scheme')?.text,
    [sets, amounts.join(' & ')].filter(Boolean).join(' x '),
    ...cells.filter(({ role }) => role === 'oneSet').map(({ text }) => text),
    loadPhrase(cell('load'), usesPounds),
    loadPhrase(cell('intensity'), usesPounds),
    cell('rest') && `rest ${withColumnUnit(cell('rest'))}`,
    note && (prescribes ? note : `Cue: ${note}`),
  ];
  return [name, targets.filter(Boolean).join('; ')].filter(Boolean).join(': ');
}

function problemWithCell({ role, title, text, unit }: Cell): LineFlag | undefined {
  if (!role || (role === 'order' && /superset|group/i.test(title) && !/^(?:[a-t]\d|\d+[a-h])/i.test(text))) {
    return { reason: 'noField', quote: `${title} ${text}`.trim() };
  }
  if (['sets', 'reps', 'scheme', 'load', 'rest', 'time'].includes(role) && DATE.test(text))
    return { reason: 'date', quote: text };
  if (role !== 'cue' && /^[–−-]\d/.test(text)) return { reason: 'outOfRange', quote: text };
  return (role === 'time' || role === 'distance') && !unit && /^[\d.,]+$/.test(text)
    ? { reason: 'noUnit', quote: text }
    : undefined;
}

/** An empty Sets cell may be merged with the one above it, so it does not mean one set. */
function missingSets(cells: readonly Cell[], columns: readonly Column[]): LineFlag | undefined {
  const isSets = ({ role }: Column): boolean => role === 'sets';
  const reps = cells.find(({ role, text }) => role === 'reps' && /^\d+(?: ?s|[.,]0+)?$/.test(text));
  return reps && columns.some(isSets) && !cells.some(isSets) ? { reason: 'noSets', quote: reps.text } : undefined;
}

/** Null for a line that is no row of the table, such as a heading between its rows. */
export function readTableRow(line: string, { delimiter, columns }: Table, usesPounds: boolean): TableRow | null {
  const texts = splitCells(line, delimiter);
  const cells = texts.flatMap((written, index): Cell[] => {
    const column = columns[index] ?? { title: '', role: undefined, unit: '' };
    const text = column.role === 'cue' ? written : withoutDecoration(written).replace(/^'|^"(?=.*"$)|(?<=^".*)"$/g, '');
    // Numbers in an untitled first column only count the rows.
    const isEmpty = /^(?:[–—/-]*|n\/a)$/i.test(text) || (index === 0 && !column.title && /^\d+\.?$/.test(text));
    return isEmpty
      ? []
      : [{ ...column, role: index === 0 && !column.title && /^\w\w$/.test(text) ? 'order' : column.role, text }];
  });
  const [day, week] = (['day', 'week'] as const).map((wanted) => cells.find(({ role }) => role === wanted)?.text);
  if (cells.length < 2 && (texts.length < 2 || !(day ?? week))) return null;

  if (delimiter === ONE_SPACE && !/^\d+$/.test(texts[1] ?? '')) return null;

  // An unquoted decimal comma pushes the cells along, and lined-up text does not show which cell is empty.
  const overflows =
    texts.slice(columns.length).some(Boolean) ||
    cells.some(({ role, text }) => role === 'cue' && delimiter === ',' && /^\d+ ?(?:kg)?$/i.test(text));
  const hasGaps =
    delimiter.includes(' ') && texts.length < columns.length && columns[texts.length - 1]?.role !== 'reps';
  if (overflows || hasGaps) return { content: '', flag: { reason: 'cellCount', quote: line.trim() } };

  const flag = cells.map(problemWithCell).find(Boolean) ?? missingSets(cells, columns);
  return {
    content: writeRow(
      cells.filter((cell) => !problemWithCell(cell)),
      usesPounds,
    ),
    day,
    week,
    flag,
  };
}
