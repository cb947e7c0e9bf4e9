import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { estimateDraftMinutes, MAX_PLAN_DAYS } from '@fifthset/domain';
import { Chips, Icon, ListRow, Menu, Stack } from '../../../components/ui';
import { useDayEdits } from '../../../hooks/plans/useDayEdits';
import type { BuilderStore } from '../../../types/plans';
import { dayTitle } from '../../../utils/plans';
import { formatMinutes } from '../../../utils/sets';
import { joinFacts } from '../../../utils/text';
import { DaySheet } from './DaySheet';

/** Chooses the day on show, and sums it up. */
export function DayHeader({ store }: { store: BuilderStore }): ReactNode {
  const { t } = useTranslation('plans');
  const days = useStore(store, ({ draft }) => draft.days);
  const index = useStore(store, ({ dayIndex }) => dayIndex);
  const { change, duplicate, move, remove } = useDayEdits(store);
  const [editing, setEditing] = useState(false);

  const day = days[index];
  const several = days.length > 1;
  if (!day || (!several && day.items.length === 0)) return null;

  const name = several ? dayTitle(day, index) : t('day.only');
  const minutes = day.plannedMin
    ? formatMinutes(day.plannedMin)
    : t('day.about', { minutes: formatMinutes(estimateDraftMinutes(day)) });

  const menu = (
    <Menu
      label={t('menuOf', { name })}
      title={name}
      items={[
        days.length < MAX_PLAN_DAYS && {
          label: t('day.duplicate'),
          icon: 'duplicate-outline',
          onPress: () => duplicate(day, index),
        },
        index > 0 && { label: t('day.earlier'), icon: 'arrow-back', onPress: () => move(index, index - 1) },
        index < days.length - 1 && {
          label: t('day.later'),
          icon: 'arrow-forward',
          onPress: () => move(index, index + 1),
        },
        several && {
          label: t('day.remove'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => remove(day, index),
        },
      ]}
    />
  );

  return (
    <Stack gap="xs">
      {several && (
        <Chips
          hideLabel
          label={t('day.shown')}
          options={days.map((other, value) => ({ value, label: dayTitle(other, value) }))}
          value={index}
          onChange={(dayIndex) => store.setState({ dayIndex })}
        />
      )}
      <ListRow
        title={name}
        detail={joinFacts(day.items.length > 0 && minutes, t('day.rpe', { plannedRpe: day.plannedRpe }))}
        trailing={<Icon name="options-outline" ink="brand" />}
        control={menu}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <DaySheet
          day={day}
          index={several ? index : null}
          onChange={(changes) => change(day, changes)}
          onClose={() => setEditing(false)}
        />
      )}
    </Stack>
  );
}
