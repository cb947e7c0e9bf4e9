import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupBy, isAhead, unique, type Day, type PlanContent, type Slot } from '@fifthset/domain';
import { formatDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Card, Notice, Row, Stack, Text } from '../ui';
import { InPages } from './InPages';

const WEEKS_AT_ONCE = 4;

function Line({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Row top>
      <Text variant="small" ink="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="smallStrong" grow>
        {text}
      </Text>
    </Row>
  );
}

/** Every date of a schedule by week, and which of the plan's days falls on which weekday. */
export function DatesCard({ plan, slots, today }: { plan: PlanContent; slots: Slot[]; today: Day }): ReactNode {
  const { t } = useTranslation('assignments');
  const dated = slots.flatMap((slot) => (slot.dueDate ? { ...slot, dueDate: slot.dueDate } : []));
  if (dated.length === 0) return null;

  const weeks = groupBy(dated, ({ week }) => week);
  const past = slots.filter((slot) => !isAhead(slot, today)).length;

  return (
    <Card>
      {plan.days.length > 1 && (
        <Stack gap="xs">
          {weeks.get(1)?.map(({ id, dayId, dueDate }) => (
            <Line
              key={id}
              label={formatDay(dueDate, 'weekday')}
              text={plan.days.find((day) => day.id === dayId)?.name ?? ''}
            />
          ))}
        </Stack>
      )}
      <Stack gap="xs">
        <InPages items={[...weeks]} size={WEEKS_AT_ONCE}>
          {(shown) =>
            shown.map(([week, ofWeek]) => (
              <Line
                key={week}
                label={slots.length > 1 ? t('when.week', { week }) : t('when.due')}
                text={joinFacts(
                  ...unique(ofWeek.map(({ dueDate }) => formatDay(dueDate))),
                  plan.lighterWeeks.includes(week) && t('when.lighter'),
                )}
              />
            ))
          }
        </InPages>
      </Stack>
      {past > 0 && <Notice tone="caution" text={t('when.past', { count: past })} />}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 56 } });
