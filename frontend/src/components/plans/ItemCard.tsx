import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fromItemDraft, type ItemDraft, type ItemPlace } from '@fifthset/domain';
import { spacing, tones } from '../../constants/theme';
import { formatWeeklyStep } from '../../utils/plans';
import { formatRest } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Card, Icon, Row, Stack, Text, Touchable } from '../ui';
import { ExerciseName } from './ExerciseName';
import { TargetRows } from './TargetRows';

interface Props {
  place: ItemPlace;
  severalWeeks: boolean;
  handle: ReactNode;
  menu: ReactNode;
  onChange: (changes: Partial<ItemDraft>) => void;
  onOpen: () => void;
}

/** One exercise in the builder: its targets to type in, and the rest of its options a tap away. */
export function ItemCard({ place, severalWeeks, handle, menu, onChange, onOpen }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { item, supersetLabel, joinedBelow } = place;
  const { name, perSide } = item.exercise;
  const valid = fromItemDraft(item, severalWeeks);
  const facts =
    valid &&
    joinFacts(
      perSide && t('item.eachSide'),
      item.follows ? t('item.follows') : joinedBelow ? t('item.straightOn') : formatRest(valid.restSec),
      valid.weeklyStep && formatWeeklyStep(valid.weeklyStep),
    );

  return (
    <Card style={[styles.card, supersetLabel !== null && styles.inSuperset]}>
      <Row gap="none">
        {handle}
        <Touchable aria-label={t('item.options', { name })} onPress={onOpen} style={styles.title}>
          <Stack gap="none" grow>
            <ExerciseName name={name} supersetLabel={supersetLabel} />
            <Text variant="small" ink={valid ? 'secondary' : 'danger'}>
              {facts ?? t('item.needsFixing')}
            </Text>
          </Stack>
          <Icon name="options-outline" ink="brand" />
        </Touchable>
        {menu}
      </Row>
      <Stack style={styles.targets}>
        <TargetRows targets={item} onChange={onChange} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 0, paddingTop: spacing.xs },
  inSuperset: { borderLeftWidth: 3, borderLeftColor: tones.info.fill },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  targets: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
