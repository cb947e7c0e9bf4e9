import type { FlatList, FlatListProps, View } from 'react-native';
import type { RowKey } from '@fifthset/domain';
import type { SetRowActions, SetRowHandle } from '../../types/workouts';

/** Long enough for the list to draw what a jump brought into view. */
const REDRAW_MS = 100;

export interface RowFollower {
  register: SetRowActions['register'];
  /** Scrolls a set to the middle of the list, unless all of it is in view already. */
  reveal: (key: RowKey) => void;
  showProblem: (key: RowKey) => void;
  /** For the view around the list: the part of the screen that the keyboard and the pinned bar leave free. */
  attachFrame: (view: View | null) => void;
  listProps: Pick<FlatListProps<string>, 'onScroll' | 'onScrollToIndexFailed'> & {
    ref: (list: FlatList<string> | null) => void;
  };
}

/** Moves a virtualised list of exercises to one of its sets, without any of them being redrawn. */
export function createRowFollower(indexOfItem: (itemId: string) => number): RowFollower {
  const rows = new Map<string, SetRowHandle>();
  let list: FlatList<string> | null = null;
  let frame: View | null = null;
  let offset = 0;
  let wanted: RowKey | undefined;

  function reveal(key: RowKey): void {
    wanted = key;
    frame?.measureInWindow((_x, top, _width, height) => {
      const row = rows.get(key.rowId);
      const index = indexOfItem(key.itemId);
      // A screen under another one has no height.
      if (!height || index < 0) return;
      if (!row) return list?.scrollToIndex({ index, animated: false });

      row.measureInWindow((_rowX, rowTop, _rowWidth, rowHeight) => {
        if (rowTop >= top && rowTop + rowHeight <= top + height) return;
        list?.scrollToOffset({ offset: Math.max(0, offset + rowTop - top - (height - rowHeight) / 2) });
      });
    });
  }

  return {
    reveal,
    register(rowId, handle) {
      rows.set(rowId, handle);
      return () => void rows.delete(rowId);
    },
    showProblem(key) {
      reveal(key);
      rows.get(key.rowId)?.showProblem();
    },
    attachFrame: (view) => void (frame = view),
    listProps: {
      ref: (attached) => void (list = attached),
      onScroll: ({ nativeEvent }) => void (offset = nativeEvent.contentOffset.y),
      onScrollToIndexFailed({ index, averageItemLength }) {
        list?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => wanted && reveal(wanted), REDRAW_MS);
      },
    },
  };
}
