import type { View } from 'react-native';
import type { RowKey, SetValueName, SetValues } from '@fifthset/domain';

/** One value of one set. */
export interface SetCell extends RowKey {
  name: SetValueName;
}

/** What the list can ask of a set that is on screen. */
export interface SetRowHandle {
  measureInWindow: View['measureInWindow'];
  /** Says what keeps the set from being ticked, and puts the cursor there. */
  showProblem: () => void;
}

/** What a set's row can do. One object serves every row for the whole workout, so that no row is redrawn for it. */
export interface SetRowActions {
  toggle: (key: RowKey) => void;
  type: (cell: SetCell, text: string) => void;
  focus: (cell: SetCell) => void;
  blur: (cell: SetCell) => void;
  fill: (key: RowKey, values: SetValues) => void;
  openMenu: (key: RowKey) => void;
  /** Returns the way to take the row off the list's books again. */
  register: (rowId: string, handle: SetRowHandle) => () => void;
}

export interface ExerciseActions {
  openMenu: (itemId: string) => void;
  addSet: (itemId: string) => void;
  restore: (itemId: string) => void;
  /** Counts down the exercise's next set. Absent once the workout is over. */
  startHold?: (itemId: string) => void;
}
