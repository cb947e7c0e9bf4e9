import { readDay, readGroup, readSetting, readWeek, type Heading } from './headings';
import { takeRest } from './modifiers';
import { schemeStart, statesAmount } from './names';
import { readTokens } from './quantities';
import type { ReadLine } from './reading';
import { endsInsideCell, readHeader, readTableRow, withoutEmptyCells, type Table, type TableRow } from './tables';
import { isVerbatim, tidyLine, type TidyLine } from './tidy';
import { isQuantity, isWord } from './tokens';

/** One statement of the text: a line, a table's row, or an exercise whose sets follow on lines of their own. */
export interface Row extends Pick<ReadLine, 'line' | 'lastLine' | 'text'>, TidyLine, TableRow {
  afterBlank: boolean;
  isHeader: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** More than any exercise needs. Bounding a row keeps the whole reading linear, whatever a pattern costs. */
const LONGEST_ROW = 2000;
const MOST_LINES_IN_CELL = 8;

/** Empty cells, rules, and the separator that Excel announces. */
const SAYS_NOTHING = /^(?:[\s,;|:+="–—-]*|sep=.)$/;
const STRUCK_OUT = /(?:^|\s)~+[^\s~][^~]*[^\s~]~|❌/;

/** The text with the lines of one statement replaced, or removed if the replacement is empty. */
export function replaceLines(
  text: string,
  { line, lastLine }: Pick<ReadLine, 'line' | 'lastLine'>,
  replacement: string,
): string {
  const lines = text.split(LINE_BREAK);
  return [...lines.slice(0, line - 1), ...(replacement ? [replacement] : []), ...lines.slice(lastLine)].join('\n');
}

function lengthOfRow(lines: readonly string[], start: number, table: Table): number {
  for (let length = 1; length <= MOST_LINES_IN_CELL; length++) {
    const text = lines.slice(start, start + length).join('\n');
    if (text.length > LONGEST_ROW) break;
    if (!endsInsideCell(text, table)) return length;
  }
  return 1;
}

function readContent(text: string, table: Table | null, usesPounds: boolean): TidyLine & TableRow {
  const plain = { content: '', emphasised: false, listed: false };
  if (text.length > LONGEST_ROW) return { ...plain, flag: { reason: 'tooLong', quote: '' } };

  const cells = table && readTableRow(text, table, usesPounds);

  const tidy = cells ? { ...plain, ...cells } : tidyLine(withoutEmptyCells(text));
  const struck = STRUCK_OUT.test(text) && !isVerbatim(tidy.content);
  return struck ? { ...plain, flag: { reason: 'struckOut', quote: text.trim() } } : tidy;
}

function readHeading(text: string): Heading | null {
  return readSetting(text) ?? readWeek(text) ?? readDay(text, false) ?? readGroup(text);
}

/** Sets with no name, under a line that may have one. */
function continuesAbove(above: Row, row: Row): boolean {
  if (above.isHeader || above.flag || row.flag || above.text.length + row.text.length > LONGEST_ROW) return false;
  if ((row.day && row.day !== above.day) || (row.afterBlank && /\d/.test(above.content))) return false;

  const tokens = readTokens(row.content);
  if (tokens.some(isWord) || !takeRest(tokens).left.some(isQuantity) || readHeading(row.content)) return false;

  const [opening = ''] = above.content.split(';', 1);
  const written = readTokens(opening);
  const isWhole = schemeStart(written) >= 0 || statesAmount(written);
  // Under a list of whole exercises, a lone "x3" or "@ 70%" may be for all of them.
  if (isWhole && !statesAmount(tokens)) return false;
  return readHeading(opening)?.rest !== '' && !/(?:cue|note)s?:|\/\//i.test(above.content);
}

export function readRows(text: string, usesPounds: boolean): Row[] {
  const lines = text.split(LINE_BREAK);
  const rows: Row[] = [];
  let table: Table | null = null;

  for (let start = 0, length = 1; start < lines.length; start += length) {
    length = table ? lengthOfRow(lines, start, table) : 1;
    const written = lines.slice(start, start + length).join('\n');
    if (SAYS_NOTHING.test(written)) continue;

    const header: Table | null = written.length > LONGEST_ROW || isVerbatim(written) ? null : readHeader(written);
    table = header ?? table;
    const above = rows.at(-1);
    const row: Row = {
      ...readContent(header ? '' : written, table, usesPounds),
      line: start + 1,
      lastLine: start + length,
      text: written,
      afterBlank: above?.lastLine !== start,
      isHeader: header !== null,
    };

    if (above && continuesAbove(above, row)) {
      above.content += `; ${row.content}`;
      above.text += '\n'.repeat(row.line - above.lastLine) + row.text;
      above.lastLine = row.lastLine;
    } else if (row.content || row.isHeader || row.flag || row.day || row.week) rows.push(row);
  }
  return rows;
}
