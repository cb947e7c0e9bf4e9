import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

/** Spreadsheets in languages with a decimal comma expect semicolons between the cells. */
export const CSV_DIALECTS = ['comma', 'semicolon'] as const;
export type CsvDialect = (typeof CSV_DIALECTS)[number];

/** Papa Parse's own pattern lets a formula through when its text has a second line. */
const FORMULA = /^[=+\-@\t\r]/;
/** Without it Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A file that a spreadsheet opens with numbers as numbers and all text as text. */
export function writeCsv(rows: readonly (readonly CsvCell[])[], dialect: CsvDialect): string {
  const localised = (cell: CsvCell): CsvCell =>
    typeof cell === 'number' && dialect === 'semicolon' ? String(cell).replace('.', ',') : cell;
  const cells = rows.map((row) => row.map(localised));

  return BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter: dialect === 'comma' ? ',' : ';', escapeFormulae: FORMULA });
}
