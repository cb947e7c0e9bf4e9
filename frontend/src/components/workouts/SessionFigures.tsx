import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '@fifthset/domain';
import { formatNumber } from '../../utils/numbers';
import { formatKg, formatMinutes } from '../../utils/sets';
import { Card, Figures, Stack, Text } from '../ui';

export function SessionFigures({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation(['workouts', 'training']);
  const { load, durationMin, rpe, items, totals } = session;
  const { setsDone, setsPlanned, volumeKg, jumps } = totals;
  const minutes = formatMinutes(durationMin);
  const sets = setsPlanned > 0 ? t('summary.setsOf', { done: setsDone, planned: setsPlanned }) : String(setsDone);

  return (
    <Card>
      <Stack gap="sm">
        <Figures
          figures={[
            { caption: t('summary.load'), value: formatNumber(load), ink: 'brand' },
            { caption: t('summary.duration'), value: minutes },
            { caption: t('summary.rpe'), value: String(rpe ?? t('set.none')) },
          ]}
        />
        {items.length > 0 && (
          <Figures
            figures={[
              { caption: t('summary.sets'), value: sets },
              { caption: t('summary.volume'), value: formatKg(Math.round(volumeKg)) },
              { caption: t('summary.jumps'), value: formatNumber(jumps) },
            ]}
          />
        )}
      </Stack>
      {rpe !== null && (
        <Text variant="small" ink="secondary" center>
          {t('summary.formula', { word: t('training:effort.words', { returnObjects: true })[rpe - 1], rpe, minutes })}
        </Text>
      )}
    </Card>
  );
}
