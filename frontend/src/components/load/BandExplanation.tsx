import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { baselineCaveat, workload, type Day, type LoadHistory } from '@fifthset/domain';
import { Stack, Text } from '../ui';
import { explainBand } from './bands';

/** A band in plain words, and why its baseline is thin when it is. */
export function BandExplanation({ history, today }: { history: LoadHistory; today: Day }): ReactNode {
  const { t } = useTranslation('load');
  const caveat = workload(history, today).ratio !== null && baselineCaveat(history, today);

  return (
    <Stack gap="xxs">
      <Text variant="small" ink="secondary">
        {explainBand(history, today)}
      </Text>
      {caveat && (
        <Text variant="small" ink="accent">
          {t(`caveat.${caveat}`)}
        </Text>
      )}
    </Stack>
  );
}
