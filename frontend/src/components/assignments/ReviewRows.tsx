import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { completionOf, type Day } from '@fifthset/domain';
import { sizes, spacing } from '../../constants/theme';
import type { AthleteWork } from '../../types/assignments';
import { formatDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Icon, Stack, Text, Touchable } from '../ui';
import { GridCell, GridRow, useColumnsThatFit } from './Grid';
import { STANDING_LOOKS } from './standings';

/** The least width of a cell that shows a mark, a word under it, and the workout's name too. */
const CELL_WIDTHS = { mark: sizes.touch, word: 64, name: 104 };

interface Columns {
  days: Day[];
  stacked: boolean;
  withWords: boolean;
  withNames: boolean;
}

/** The whole week where it fits. A phone shows only the days that have a workout. */
export function useReviewColumns(week: Day[], athletes: readonly AthleteWork[]): Columns {
  const marks = useColumnsThatFit(CELL_WIDTHS.mark);
  const words = useColumnsThatFit(CELL_WIDTHS.word);
  const names = useColumnsThatFit(CELL_WIDTHS.name);

  const used = new Set(athletes.flatMap(({ work }) => work.map(({ assignment }) => assignment.shownOn)));
  const days = week.filter((day) => words >= week.length || used.has(day));
  return { days, stacked: days.length > marks, withWords: days.length <= words, withNames: days.length <= names };
}

export function ReviewHeadings({ days, stacked, today }: Columns & { today: Day }): ReactNode {
  const cells = days.map((day) => (
    <Stack key={day} gap="none">
      <Text variant="label" ink={day === today ? 'brand' : 'secondary'} center>
        {formatDay(day, 'weekday')}
      </Text>
      <Text variant="strong" ink={day === today ? 'brand' : 'main'} center>
        {formatDay(day, 'dayOfMonth')}
      </Text>
    </Stack>
  ));
  return <GridRow cells={cells} stacked={stacked} />;
}

interface Props extends Columns {
  athlete: AthleteWork & { undated: number };
  onOpenAthlete: () => void;
  onOpen: (assignmentId: string) => void;
}

export function ReviewRow({ athlete, days, stacked, withWords, withNames, onOpenAthlete, onOpen }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const { trained, total } = completionOf(athlete.work.map(({ standing }) => standing));
  const facts = joinFacts(
    total > 0 && t('trainedOf', { trained, total }),
    athlete.undated > 0 && t('review.undated', { count: athlete.undated }),
  );

  const name = (
    <Touchable onPress={onOpenAthlete} style={styles.name}>
      <Text variant="smallStrong">{athlete.name}</Text>
      <Text variant="caption" ink="secondary">
        {facts || t('review.nothing')}
      </Text>
    </Touchable>
  );

  const cells = days.map((day) =>
    athlete.work
      .filter(({ assignment }) => assignment.shownOn === day)
      .map(({ assignment, standing }) => {
        const { icon, tone } = STANDING_LOOKS[standing];
        const word = t(`standing.${standing}`);
        const label = t('review.cell', {
          athlete: athlete.name,
          day: formatDay(day, 'long'),
          workout: assignment.workout.name,
          word,
        });
        return (
          <GridCell key={assignment.id} label={label} tone={tone} onPress={() => onOpen(assignment.id)}>
            <View style={[styles.mark, withNames && styles.onOneLine]}>
              <Icon name={icon} ink={tone} size={18} />
              {withWords && (
                <Text variant="caption" ink={tone} numberOfLines={1}>
                  {word}
                </Text>
              )}
            </View>
            {withNames && (
              <Text variant="caption" numberOfLines={1} style={styles.workout}>
                {assignment.workout.name}
              </Text>
            )}
          </GridCell>
        );
      }),
  );

  return <GridRow name={name} cells={cells} stacked={stacked} />;
}

const styles = StyleSheet.create({
  name: { justifyContent: 'center' },
  mark: { alignItems: 'center' },
  onOneLine: { flexDirection: 'row', gap: spacing.xs },
  workout: { paddingHorizontal: spacing.xs },
});
