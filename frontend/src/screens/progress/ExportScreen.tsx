import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CSV_DIALECTS } from '@fifthset/domain/text';
import { PeriodPicker } from '../../components/progress/PeriodPicker';
import { Button, CheckRow, RecordView, RowGroup, Screen, Section } from '../../components/ui';
import { useExport, type ExportChoice } from '../../hooks/progress/useExport';
import { useWhoseTraining } from '../../hooks/progress/useWhoseTraining';
import { useDocument } from '../../hooks/useDocuments';
import type { ScreenProps } from '../../types/routes';

const TABLES = ['sets', 'load'] as const;

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('progress');
  const athlete = useWhoseTraining(params?.athleteId);
  const stored = useDocument('loadSummaries', athlete.id);
  const summary = stored.data;
  const save = useExport(athlete.id);
  const [choice, setChoice] = useState<ExportChoice>({ table: 'sets', period: 'quarter', dialect: 'comma' });

  return (
    <Screen
      title={t('export.title')}
      subtitle={athlete.name}
      footer={
        summary && (
          <Button
            size="large"
            icon="download-outline"
            label={t('export.action')}
            busy={save.busy}
            onPress={() => save.run(summary, choice)}
          />
        )
      }
    >
      <RecordView query={stored}>
        {() => (
          <>
            <Section title={t('export.table')}>
              <RowGroup>
                {TABLES.map((table) => (
                  <CheckRow
                    key={table}
                    radio
                    {...t(`export.tables.${table}`, { returnObjects: true })}
                    value={choice.table === table}
                    onChange={() => setChoice({ ...choice, table })}
                  />
                ))}
              </RowGroup>
            </Section>
            <Section title={t('export.period')}>
              <PeriodPicker value={choice.period} onChange={(period) => setChoice({ ...choice, period })} />
            </Section>
            <Section title={t('export.dialect')}>
              <RowGroup>
                {CSV_DIALECTS.map((dialect) => (
                  <CheckRow
                    key={dialect}
                    radio
                    {...t(`export.dialects.${dialect}`, { returnObjects: true })}
                    value={choice.dialect === dialect}
                    onChange={() => setChoice({ ...choice, dialect })}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </RecordView>
    </Screen>
  );
}
