import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { placeOfItem, type ItemDraft } from '@fifthset/domain';
import { ItemCard } from '../../../components/plans/ItemCard';
import { Icon, Menu } from '../../../components/ui';
import { sizes } from '../../../constants/theme';
import { useItemEdits } from '../../../hooks/plans/useItemEdits';
import type { BuilderStore } from '../../../types/plans';
import { ItemSheet } from './ItemSheet';

interface Props {
  store: BuilderStore;
  dayId: string;
  itemId: string;
}

export function DayItem({ store, dayId, itemId }: Props): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const edits = useItemEdits(store, dayId);
  const [open, setOpen] = useState(false);
  const severalWeeks = useStore(store, ({ draft }) => draft.weeks > 1);
  const place = useStore(
    store,
    useShallow(({ draft }) => placeOfItem(draft, dayId, itemId)),
  );
  if (!place) return null;

  const { item, index, isLast, hasRoom, joinedAbove } = place;
  const { name } = item.exercise;
  const change = (changes: Partial<ItemDraft>): void => edits.change(itemId, changes);

  // Screen readers and keyboards reorder from the menu instead.
  const handle = (
    <Sortable.Handle>
      <View testID={`handle-${item.exercise.id}`} style={styles.handle}>
        <Icon name="reorder-two" size={22} />
      </View>
    </Sortable.Handle>
  );
  const menu = (
    <Menu
      label={t('menuOf', { name })}
      title={name}
      items={[
        index > 0 && { label: t('item.up'), icon: 'arrow-up', onPress: () => edits.move(index, index - 1) },
        !isLast && { label: t('item.down'), icon: 'arrow-down', onPress: () => edits.move(index, index + 1) },
        index > 0 && {
          label: t(joinedAbove ? 'item.part' : 'item.join'),
          icon: joinedAbove ? 'unlink-outline' : 'link-outline',
          onPress: () => edits.toggleSuperset(itemId),
        },
        hasRoom && { label: t('actions.duplicate'), icon: 'duplicate-outline', onPress: () => edits.duplicate(index) },
        {
          label: t('common:remove'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => edits.remove(item, index),
        },
      ]}
    />
  );

  return (
    <>
      <ItemCard
        place={place}
        severalWeeks={severalWeeks}
        handle={handle}
        menu={menu}
        onChange={change}
        onOpen={() => setOpen(true)}
      />
      {open && (
        <ItemSheet
          item={item}
          severalWeeks={severalWeeks}
          onChange={change}
          onSwap={(exercise) => edits.swap(itemId, exercise)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
