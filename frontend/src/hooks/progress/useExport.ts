import { useTranslation } from 'react-i18next';
import { periodStart, type LoadSummary, type Period } from '@fifthset/domain';
import { EXPORT_COLUMNS, writeCsv, type CsvCell, type CsvDialect, type ExportTable } from '@fifthset/domain/text';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { readExport } from '../../services/readExport';
import { saveCsv } from '../../services/saveCsv';
import { useLocalSessions } from '../sync/useLocalSessions';
import { useAction, type Action } from '../useAction';
import { useToday } from '../useNow';

export interface ExportChoice {
  table: ExportTable;
  period: Period;
  dialect: CsvDialect;
}

export function useExport(athleteId: string): Action<[LoadSummary, ExportChoice]> {
  const { t } = useTranslation('progress');
  const { documents } = useServices();
  const { tell } = useFeedback();
  const local = useLocalSessions(athleteId);
  const today = useToday();

  const inWords = (cell: CsvCell | boolean): CsvCell =>
    typeof cell === 'boolean' ? t(cell ? 'export.yes' : 'export.no') : cell;

  return useAction(async ({ name, firstLoadOn }, { table, period, dialect }) => {
    const from = periodStart(period, today);
    const rows = await readExport(table, { documents, athleteId, firstLoadOn, from, today, local });
    if (rows.length === 0) return tell(t('export.nothing', { returnObjects: true }));

    const columns = EXPORT_COLUMNS[table];
    const heading = columns.map((column) => t(`export.columns.${column}`));
    const cells = rows.map((row) => columns.map((column) => inWords(row[column])));
    const fileName = `${name} ${t(`export.tables.${table}.title`)} ${today}`
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\d]+/gu, '-');
    await saveCsv(`${fileName}.csv`, writeCsv([heading, ...cells], dialect));
  });
}
