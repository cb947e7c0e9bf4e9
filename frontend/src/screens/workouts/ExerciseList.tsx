import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { currentRow } from '@fifthset/domain';
import { Button, EmptyState, Stack, useContentStyle } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { listLines, type ListLine } from '../../hooks/workouts/listLines';
import type { LogEditor } from '../../hooks/workouts/logEditor';
import { useStartingPoint } from '../../hooks/workouts/useStartingPoint';
import { afterPaint } from '../../utils/afterPaint';
import { EditorSheets } from './EditorSheets';
import { ExerciseLine } from './ExerciseLine';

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
  const lines = useStore(
    store,
    useShallow(({ log }) => listLines(log)),
  );
  const hideSteppers = (): void => editor.view.setState({ cell: null });

  useEffect(
    () =>
      store.subscribe(({ log }, before) => {
        // After the tick is on screen, since measuring any sooner would lay the list out twice.
        if (currentRow(log)?.row.id !== currentRow(before.log)?.row.id) afterPaint(follow);
      }),
    [store, follow],
  );

  const renderItem = useCallback<ListRenderItem<ListLine>>(
    ({ item }) => <ExerciseLine editor={editor} line={item} lastSets={lastSets} />,
    [editor, lastSets],
  );

  return (
    <View ref={attachFrame} collapsable={false} onLayout={follow} style={styles.frame}>
      <FlatList
        {...listProps}
        data={lines}
        keyExtractor={String}
        renderItem={renderItem}
        ListHeaderComponent={
          header ? (
            <Stack gap="lg" onFocus={hideSteppers} style={styles.header}>
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          live ? (
            <EmptyState icon="barbell-outline" title={t('live.noExercises')} text={t('live.noExercisesHelp')} />
          ) : null
        }
        ListFooterComponent={
          <Stack gap="lg" onFocus={hideSteppers}>
            <Button
              variant={live && lines.length === 0 ? 'primary' : 'secondary'}
              icon="add"
              label={t('live.addExercise')}
              onPress={() => editor.openSheet({ kind: 'add' })}
            />
            {footer}
          </Stack>
        }
        initialNumToRender={11}
        maxToRenderPerBatch={4}
        windowSize={2}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle('none')}
      />
      <EditorSheets editor={editor} lastSets={lastSets} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, header: { paddingBottom: spacing.lg } });
