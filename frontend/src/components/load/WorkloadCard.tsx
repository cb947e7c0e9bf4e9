import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRatio, workload, type AthleteLoad } from '@fifthset/domain';
import { Card, Figures, Row, Text } from '../ui';
import { BandBadge } from './BandBadge';
import { BandExplanation } from './BandExplanation';
import { BAND_TONES, formatLoad } from './bands';

/** Where an athlete stands today: band, three figures and the sentence that explains them. */
export function WorkloadCard({ load, children }: PropsWithChildren<{ load: AthleteLoad }>): ReactNode {
  const { t } = useTranslation('load');
  const { acute, chronic, ratio, band } = workload(load, load.today);

  return (
    <Card>
      <Row wrap style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('standing')}
        </Text>
        <BandBadge band={band} />
      </Row>
      <Figures
        figures={[
          { caption: t('figures.acute'), value: formatLoad(acute) },
          { caption: t('figures.chronic'), value: formatLoad(chronic) },
          {
            caption: t('figures.ratio'),
            value: ratio === null ? t('noRatio') : formatRatio(ratio),
            ink: BAND_TONES[band],
          },
        ]}
      />
      <BandExplanation history={load} today={load.today} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
