import type { FlatList, FlatListProps, View } from 'react-native';
import type { RowKey } from '@fifthset/domain';
import type { SetRowActions, SetRowHandle } from '../../types/workouts';
import type { ListLine } from './listLines';

/** Long enough for the list to draw what a jump brought into view. */
const REDRAW_MS = 100;

export interface RowFollower {
  register: SetRowActions['register'];
  /** Scrolls a set to the middle of the list, unless all of it is in view already. */
  reveal: (key: RowKey) => void;
  showProblem: (key: RowKey) => void;
  /** For the view around the list: the part of the screen that the keyboard and the pinned bar leave free. */
  attachFrame: (view: View | null) => void;
  listProps: Pick<FlatListProps<ListLine>, 'onScroll' | 'onScrollBeginDrag' | 'onScrollToIndexFailed'> & {
    ref: (list: FlatList<ListLine> | null) => void;
  };
}

/** Moves a virtualised list of exercises to one of its sets, without any of them being redrawn. */
export function createRowFollower(indexOf: (key: RowKey) => number): RowFollower {
  const rows = new Map<string, SetRowHandle>();
  let list: FlatList<ListLine> | null = null;
  let frame: View | null = null;
  let offset = 0;
  let wanted: RowKey | undefined;
  let problemIn: string | undefined;

  /** A set that was far out of sight shows its problem once the list has drawn it. */
  function showPendingProblem(): void {
    const row = problemIn && rows.get(problemIn);
    if (!row) return;
    problemIn = undefined;
    row.showProblem();
  }

  function reveal(key: RowKey): void {
    wanted = key;
    frame?.measureInWindow((_x, top, _width, height) => {
      const row = rows.get(key.rowId);
      const index = indexOf(key);
      // A screen under another one has no height.
      if (!height || index < 0) return;
      if (!row) return list?.scrollToIndex({ index, viewPosition: 0.5, animated: false });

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
      showPendingProblem();
      return () => void rows.delete(rowId);
    },
    showProblem(key) {
      reveal(key);
      problemIn = key.rowId;
      showPendingProblem();
    },
    attachFrame: (view) => void (frame = view),
    listProps: {
      ref: (attached) => void (list = attached),
      onScroll: ({ nativeEvent }) => void (offset = nativeEvent.contentOffset.y),
      onScrollBeginDrag: () => void (wanted = undefined),
      onScrollToIndexFailed({ index, averageItemLength }) {
        list?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => wanted && reveal(wanted), REDRAW_MS);
      },
    },
  };
}
