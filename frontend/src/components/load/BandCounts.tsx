import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBy, type BoardRow } from '@fifthset/domain';
import { corners, spacing, tones } from '../../constants/theme';
import { Row, Stack, Text } from '../ui';
import { BAND_TONES } from './bands';

/** How a squad spreads over the bands, in the order of its rows. */
export function BandCounts({ rows }: { rows: readonly BoardRow[] }): ReactNode {
  const { t } = useTranslation('load');
  const bands = [...groupBy(rows, ({ band }) => band)];

  return (
    <Stack gap="sm">
      <Row aria-hidden gap="xxs">
        {bands.map(([band, { length }]) => (
          <View key={band} style={[styles.share, { flex: length, backgroundColor: tones[BAND_TONES[band]].fill }]} />
        ))}
      </Row>
      <Row wrap gap="none" style={styles.counts}>
        {bands.map(([band, { length }]) => (
          <Text key={band} variant="smallStrong" ink={BAND_TONES[band]}>
            {t('board.inBand', { band: t(`bands.${band}`), athletes: length })}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  share: { minWidth: spacing.sm, height: spacing.sm, borderRadius: corners.pill },
  counts: { columnGap: spacing.lg },
});
