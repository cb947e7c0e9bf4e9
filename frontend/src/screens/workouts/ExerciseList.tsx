import { memo, useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { currentRow, findLogItem, supersetLabels, type SetValues } from '@fifthset/domain';
import { Button, EmptyState, Stack, useContentStyle } from '../../components/ui';
import { ExerciseCard } from '../../components/workouts/ExerciseCard';
import { spacing } from '../../constants/theme';
import type { LogEditor } from '../../hooks/workouts/logEditor';
import { useStartingPoint } from '../../hooks/workouts/useStartingPoint';
import { EditorSheets } from './EditorSheets';

const NEVER_DONE: readonly SetValues[] = [];

interface EntryProps {
  editor: LogEditor;
  itemId: string;
  supersetLabel: string | null;
  lastSets: readonly SetValues[] | undefined;
}

/** Each card watches its own exercise, so the list itself is redrawn only when exercises come, go or move. */
const Entry = memo(function Entry({ editor, itemId, ...card }: EntryProps): ReactNode {
  const item = useStore(editor.store, ({ log }) => findLogItem(log, itemId));
  const currentRowId = useStore(editor.store, ({ log }) => {
    const current = editor.live ? currentRow(log) : undefined;
    return current?.item.id === itemId ? current.row.id : undefined;
  });
  if (!item) return null;

  return (
    <View style={styles.entry}>
      <ExerciseCard
        {...card}
        item={item}
        currentRowId={currentRowId}
        actions={editor.exerciseActions}
        rowActions={editor.rowActions}
      />
    </View>
  );
});

interface Props {
  editor: LogEditor;
  header?: ReactNode;
  footer: ReactNode;
}

/** A workout's exercises and sets with every way to change them. It fills a `Screen` with `scroll={false}`. */
export function ExerciseList({ editor, header, footer }: Props): ReactNode {
  const { t } = useTranslation('workouts');
  const { lastSets } = useStartingPoint();
  const { store, live, follow, follower } = editor;
  const { attachFrame, listProps } = follower;
  const itemIds = useStore(
    store,
    useShallow(({ log }) => log.items.map(({ id }) => id)),
  );
  const hideSteppers = (): void => editor.view.setState({ cell: null });

  useEffect(
    () =>
      store.subscribe(({ log }, before) => {
        // After the tick is on screen, since measuring any sooner would lay the list out twice.
        if (currentRow(log)?.row.id !== currentRow(before.log)?.row.id) requestAnimationFrame(() => setTimeout(follow));
      }),
    [store, follow],
  );

  const renderItem = useCallback<ListRenderItem<string>>(
    ({ item: itemId, index }) => {
      const { items } = store.getState().log;
      const last = lastSets[items[index]?.exercise.id ?? ''] ?? NEVER_DONE;
      const supersetLabel = supersetLabels(items)[index] ?? null;
      return <Entry editor={editor} itemId={itemId} supersetLabel={supersetLabel} lastSets={live ? last : undefined} />;
    },
    [editor, store, live, lastSets],
  );

  return (
    <View ref={attachFrame} collapsable={false} onLayout={follow} style={styles.frame}>
      <FlatList
        {...listProps}
        data={itemIds}
        keyExtractor={String}
        renderItem={renderItem}
        ListHeaderComponent={header ? <Stack gap="lg" onFocus={hideSteppers} style={styles.header}>{header}</Stack> : null}
        ListEmptyComponent={
          live ? (
            <EmptyState icon="barbell-outline" title={t('live.noExercises')} text={t('live.noExercisesHelp')} />
          ) : null
        }
        ListFooterComponent={
          <Stack gap="lg" onFocus={hideSteppers}>
            <Button
              variant={live && itemIds.length === 0 ? 'primary' : 'secondary'}
              icon="add"
              label={t('live.addExercise')}
              onPress={() => editor.openSheet({ kind: 'add' })}
            />
            {footer}
          </Stack>
        }
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        windowSize={5}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle('none')}
      />
      <EditorSheets editor={editor} lastSets={lastSets} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, header: { paddingBottom: spacing.lg }, entry: { paddingBottom: spacing.md } });
