import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../../constants/theme';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { colorOf, type ChartSeries } from './series';

interface Props {
  title: string;
  entries: readonly { series: ChartSeries; value: string }[];
}

/** The legend, with each series' value on the chosen day. */
export function Readout({ title, entries }: Props): ReactNode {
  return (
    <Stack aria-hidden gap="xxs">
      <Text variant="smallStrong">{title}</Text>
      <Row wrap gap="none" style={styles.entries}>
        {entries.map(({ series, value }) => (
          <Row key={series.label} gap="xs">
            <View
              style={[
                styles.swatch,
                { borderColor: colorOf(series) },
                !series.dashed && { backgroundColor: colorOf(series) },
              ]}
            />
            <Text variant="small" ink="secondary">
              {`${series.label} ${value}`.trim()}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  entries: { columnGap: spacing.md },
  swatch: { width: 10, height: 10, borderWidth: 2, borderRadius: corners.pill },
});
