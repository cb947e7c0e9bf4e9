import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { afterSheetCloses } from './SheetModal';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
}

interface MenuProps {
  title: string;
  /** False entries are left out, so that `canEdit && { … }` reads naturally. */
  items: readonly (MenuItem | false)[];
}

export function MenuSheet({ title, items, onClose }: MenuProps & { onClose: () => void }): ReactNode {
  function choose(item: MenuItem): void {
    onClose();
    afterSheetCloses(item.onPress);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                destructive={item.destructive}
                chevron={false}
                onPress={() => choose(item)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

/** A "⋯" button with its sheet of actions. */
export function Menu({ label, ...menu }: MenuProps & { label: string }): ReactNode {
  const [open, setOpen] = useState(false);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" ink="secondary" label={label} onPress={() => setOpen(true)} />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
