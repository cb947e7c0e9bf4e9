import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LibraryExercise } from '@fifthset/domain';
import { colors, spacing } from '../../constants/theme';
import type { ExerciseGroup } from '../../types/exercises';
import { IconTile, ListRow, Text } from '../ui';

interface Props {
  groups: readonly ExerciseGroup[];
  renderExercise: (exercise: LibraryExercise, group: ExerciseGroup['key']) => ReactElement;
  /** Offered as a new exercise at the end of the list. */
  newName: string | null;
  onCreate: () => void;
  header?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

export function ExerciseList({ groups, renderExercise, newName, onCreate, header, contentStyle }: Props): ReactNode {
  const { t } = useTranslation(['exercises', 'training']);
  const titles = { ...t('groups', { returnObjects: true }), ...t('training:categories', { returnObjects: true }) };

  return (
    <SectionList<LibraryExercise, ExerciseGroup>
      sections={groups.filter(({ data }) => data.length > 0)}
      keyExtractor={({ id }) => id}
      renderItem={({ item, section }) => renderExercise(item, section.key)}
      renderSectionHeader={({ section }) => (
        <Text role="heading" aria-level={2} variant="label" ink="secondary" style={styles.spaced}>
          {titles[section.key]}
        </Text>
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text ink="secondary" style={styles.spaced}>
          {t(newName ? 'search.nothing' : 'search.elsewhere')}
        </Text>
      }
      ListFooterComponent={
        newName ? (
          <ListRow leading={<IconTile name="add" />} title={t('search.create', { name: newName })} onPress={onCreate} />
        ) : null
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
  spaced: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
