import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  addLogRow,
  carryWeight,
  currentRow,
  fillRow,
  findLogItem,
  findRow,
  firstFaultyRow,
  fitsInSession,
  isRowComplete,
  nextRowOf,
  restoreArrangement,
  rowKey,
  setSkipped,
  startHold,
  tickSet,
  typeSetValue,
  untickSet,
  type PlacedRow,
  type RowKey,
  type WorkoutLog,
} from '@fifthset/domain';
import { i18n } from '../../i18n';
import type { Feedback } from '../../types/feedback';
import type { ExerciseActions, SetCell, SetRowActions } from '../../types/workouts';
import { haptics } from '../../utils/haptics';
import { nameRow, workoutTooLong } from '../../utils/workouts';
import { listLine, listLines } from './listLines';
import { createRowFollower, type RowFollower } from './rowFollower';

const t = i18n.getFixedT(null, 'workouts');

type LogChange = (log: WorkoutLog) => WorkoutLog;

type EditorSheet =
  { kind: 'add' } | { kind: 'exercise' | 'swap' | 'rest'; itemId: string } | { kind: 'set'; key: RowKey };

/** Where a log is kept: on the device for the live workout, and in memory for a correction. */
interface LogSource {
  store: Omit<StoreApi<{ log: WorkoutLog }>, 'setState'>;
  write: (log: WorkoutLog) => void;
  /** The workout is under way, so ticks have times, rests run, and the list follows the current set. */
  live: boolean;
}

export interface LogEditor extends Omit<LogSource, 'write'> {
  /** The value that the steppers act on, and the open sheet. */
  view: StoreApi<{ cell: SetCell | null; sheet: EditorSheet | null }>;
  follower: RowFollower;
  rowActions: SetRowActions;
  exerciseActions: ExerciseActions;
  change: (change: LogChange) => void;
  /** A change to which sets and exercises there are. With a `notice`, it can be undone. */
  rearrange: (change: LogChange, notice?: string) => void;
  stopTyping: () => void;
  openSheet: (sheet: EditorSheet | null) => void;
  /** Brings the set that is being typed in, or else the current one, into view. */
  follow: () => void;
  /** False, after saying why, when a ticked set holds a value that can't be saved. */
  checkSets: () => boolean;
}

/** Everything that can be done to a log. It holds no React state, so each part of a screen watches only its own. */
export function createLogEditor({ store, write, live }: LogSource, { tell, toast }: Feedback): LogEditor {
  const read = (): WorkoutLog => store.getState().log;
  const view: LogEditor['view'] = createStore(() => ({ cell: null, sheet: null }));
  const follower = createRowFollower(({ itemId, rowId }) => listLines(read()).indexOf(listLine(itemId, rowId)));
  let typingIn: SetCell | null = null;

  function change(apply: LogChange): void {
    const next = apply(read());
    if (next !== read()) write(next);
  }

  function rearrange(apply: LogChange, notice?: string): void {
    const before = read();
    const next = apply(before);
    if (!fitsInSession(next)) return tell(workoutTooLong());

    write(next);
    if (notice) toast(notice, () => change((log) => restoreArrangement(log, before)));
  }

  function stopTyping(): void {
    if (!view.getState().cell) return;
    Keyboard.dismiss();
    typingIn = null;
    view.setState({ cell: null });
  }

  function openSheet(sheet: EditorSheet | null): void {
    stopTyping();
    view.setState({ sheet });
  }

  /** Applies a change that needs all of a set's values, or shows which one is wanting. */
  function withValues(placed: PlacedRow, apply: LogChange): void {
    if (!isRowComplete(placed.item.exercise, placed.row)) {
      haptics.error();
      return follower.showProblem(rowKey(placed));
    }
    haptics.success();
    stopTyping();
    change(apply);
  }

  const rowActions: SetRowActions = {
    toggle(key) {
      const placed = findRow(read(), key);
      if (!placed) return;
      if (!placed.row.done) return withValues(placed, (log) => tickSet(log, key, live ? Date.now() : null));

      haptics.light();
      change((log) => untickSet(log, key));
    },
    type: (cell, text) => change((log) => typeSetValue(log, cell, cell.name, text)),
    focus(cell) {
      typingIn = cell;
      view.setState({ cell });
      follower.reveal(cell);
    },
    blur(cell) {
      if (typingIn?.rowId === cell.rowId && typingIn.name === cell.name) typingIn = null;
      change((log) => carryWeight(log, cell));
    },
    fill: (key, values) => change((log) => fillRow(log, key, values)),
    openMenu: (key) => openSheet({ kind: 'set', key }),
    register: follower.register,
  };

  function holdNextSet(itemId: string): void {
    const item = findLogItem(read(), itemId);
    const next = item && nextRowOf(item);
    if (next) withValues(next, (log) => startHold(log, rowKey(next), Date.now()));
  }

  return {
    store,
    live,
    view,
    follower,
    rowActions,
    exerciseActions: {
      openMenu: (itemId) => openSheet({ kind: 'exercise', itemId }),
      addSet: (itemId) => rearrange((log) => addLogRow(log, itemId)),
      restore: (itemId) => change((log) => setSkipped(log, itemId, false)),
      startHold: live ? holdNextSet : undefined,
    },
    change,
    rearrange,
    stopTyping,
    openSheet,

    follow() {
      const current = live && currentRow(read());
      const key = typingIn ?? (current && rowKey(current));
      if (key) follower.reveal(key);
    },

    checkSets() {
      const faulty = firstFaultyRow(read());
      if (!faulty) return true;

      follower.reveal(rowKey(faulty));
      tell({ title: t('set.faulty', { set: nameRow(faulty) }), message: t('set.faultyHelp') });
      return false;
    },
  };
}
