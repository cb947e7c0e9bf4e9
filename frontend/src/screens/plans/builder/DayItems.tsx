import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable, { type SortableGridProps, type SortableGridRenderItem } from 'react-native-sortables';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { itemsOfDay, MAX_ITEMS_PER_WORKOUT } from '@fifthset/domain';
import { Button, EmptyState, Notice } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useItemEdits } from '../../../hooks/plans/useItemEdits';
import type { BuilderStore } from '../../../types/plans';
import { haptics } from '../../../utils/haptics';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { DayItem } from './DayItem';

/** Enough to fill a phone. A long day shows these at once, and its other rows a moment later. */
const FIRST_ROWS = 8;

interface Props {
  store: BuilderStore;
  dayId: string;
  /** Scrolled when a row is dragged to its edge. */
  scrollRef: SortableGridProps<string>['scrollableRef'];
}

export function DayItems({ store, dayId, scrollRef }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { add, move } = useItemEdits(store, dayId);
  const [picking, setPicking] = useState(false);
  const itemIds = useStore(
    store,
    useShallow(({ draft }) => itemsOfDay(draft, dayId).map(({ id }) => id)),
  );
  const drawn = useDeferredValue(MAX_ITEMS_PER_WORKOUT, FIRST_ROWS);
  const room = MAX_ITEMS_PER_WORKOUT - itemIds.length;

  const renderItem = useCallback<SortableGridRenderItem<string>>(
    ({ item }) => <DayItem store={store} dayId={dayId} itemId={item} />,
    [store, dayId],
  );

  return (
    <>
      {itemIds.length === 0 ? (
        <EmptyState icon="barbell-outline" title={t('builder.empty')} text={t('builder.emptyHelp')} />
      ) : (
        <Sortable.Grid
          data={itemIds.slice(0, drawn)}
          renderItem={renderItem}
          rowGap={spacing.sm}
          customHandle
          overDrag="vertical"
          activeItemScale={1.02}
          // The handle does nothing else, so a drag starts at once, however fast the finger leaves.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          itemsLayoutTransitionMode="reorder"
          scrollableRef={scrollRef}
          onDragStart={haptics.light}
          onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && move(fromIndex, toIndex)}
        />
      )}
      {room > 0 ? (
        <Button variant="outline" icon="add" label={t('builder.addExercises')} onPress={() => setPicking(true)} />
      ) : (
        <Notice text={t('builder.full', { limit: MAX_ITEMS_PER_WORKOUT })} />
      )}
      {picking && <ExercisePicker multiple room={room} onPick={add} onClose={() => setPicking(false)} />}
    </>
  );
}
