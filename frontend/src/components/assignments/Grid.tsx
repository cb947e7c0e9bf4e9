import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, corners, sizes, spacing, tones, type Tone } from '../../constants/theme';
import type { Loadable } from '../../types/loadable';
import { EmptyState, QueryView, Stack, Touchable, useContentStyle, type EmptyStateProps } from '../ui';

const NAME_WIDTH = 116;
const NAME_SHARE = 0.2;
const GUTTER_TAKEN = 13;

/** How many cells of that width fit beside the names. */
export function useColumnsThatFit(cellWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const row = Math.min(width, sizes.wideColumn) - 2 * spacing.lg;
  const room = row - Math.max(NAME_WIDTH, row * NAME_SHARE);
  return Math.max(1, Math.floor(room / (cellWidth * Math.max(1, fontScale) + spacing.xs)));
}

interface GridProps<T> {
  query: Loadable<readonly T[]>;
  /** A `GridRow` that stays in sight. */
  headings: ReactElement;
  renderRow: (row: T) => ReactElement;
  empty: EmptyStateProps;
  header: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** Athletes down the side and anything along the top, for a `Screen` with `scroll={false}`. */
export function Grid<T extends { id: string }>({
  query,
  headings,
  renderRow,
  empty,
  header,
  footer,
  onEndReached,
}: GridProps<T>): ReactNode {
  return (
    <SectionList
      sections={query.data?.length ? [{ data: query.data }] : []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      renderSectionHeader={() => headings}
      stickySectionHeadersEnabled
      ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
      ListFooterComponent={<Stack style={styles.footer}>{footer}</Stack>}
      ListEmptyComponent={<QueryView query={query}>{() => <EmptyState {...empty} />}</QueryView>}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      initialNumToRender={16}
      windowSize={5}
      contentContainerStyle={useContentStyle('none')}
    />
  );
}

interface RowProps {
  name?: ReactNode;
  cells: ReactNode[];
  /** Puts the name above the cells, where they need the whole width. */
  stacked?: boolean;
}

export function GridRow({ name, cells, stacked }: RowProps): ReactNode {
  // Seven thumb-sized cells fit the narrowest phones only by reaching into the gutters.
  const tight = cells.length * (sizes.touch + spacing.xs) > useWindowDimensions().width - 2 * spacing.lg;

  return (
    <View style={[styles.row, !stacked && styles.beside, tight && styles.intoGutters]}>
      <View style={[!stacked && styles.name, tight && styles.withinGutters]}>{name}</View>
      <View style={[styles.cells, !stacked && styles.besideName, tight && styles.tightCells]}>
        {cells.map((cell, column) => (
          <Stack key={column} gap="xs" grow>
            {cell}
          </Stack>
        ))}
      </View>
    </View>
  );
}

interface CellProps extends PropsWithChildren {
  label: string;
  tone: Tone;
  onPress: () => void;
}

export function GridCell({ label, tone, onPress, children }: CellProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.cell, { backgroundColor: tones[tone].tint }]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.xl },
  row: {
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.screen,
  },
  beside: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { width: `${NAME_SHARE * 100}%`, minWidth: NAME_WIDTH },
  besideName: { flex: 1 },
  cells: { flexDirection: 'row', gap: spacing.xs },
  intoGutters: { marginHorizontal: -GUTTER_TAKEN },
  withinGutters: { marginHorizontal: GUTTER_TAKEN },
  tightCells: { gap: 1 },
  cell: { minHeight: sizes.control, alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
});
