import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  awaitsWeight,
  currentRow,
  endsRound,
  findLogItem,
  hasTicks,
  isHold,
  nextRowOf,
  rowNumber,
  supersetLabels,
  type LastSets,
  type LogItem,
  type WorkoutLog,
} from '@fifthset/domain';
import { CardSlice } from '../../components/workouts/CardSlice';
import { ExerciseFooter } from '../../components/workouts/ExerciseFooter';
import { ExerciseHeading } from '../../components/workouts/ExerciseHeading';
import { SetRow } from '../../components/workouts/SetRow';
import { readListLine, type ListLine } from '../../hooks/workouts/listLines';
import type { LogEditor } from '../../hooks/workouts/logEditor';

interface PartProps {
  editor: LogEditor;
  itemId: string;
}

/** Redraws its component only when one of the selected values changes. Undefined once the exercise is gone. */
function useItem<T>({ editor, itemId }: PartProps, select: (item: LogItem, log: WorkoutLog) => T): T | undefined {
  return useStore(
    editor.store,
    useShallow(({ log }) => {
      const item = findLogItem(log, itemId);
      return item && select(item, log);
    }),
  );
}

const Heading = memo(function Heading(props: PartProps): ReactNode {
  const { live, exerciseActions } = props.editor;
  const heading = useItem(props, (item, log) => ({
    id: item.id,
    exercise: item.exercise,
    sets: item.sets,
    cue: item.cue,
    restSec: live && endsRound(log, item) ? item.restSec : null,
    supersetLabel: item.superset && supersetLabels(log.items)[log.items.indexOf(item)],
    asksForWeight: awaitsWeight(item),
  }));

  return heading && <ExerciseHeading {...heading} showLast={live} onOpenMenu={exerciseActions.openMenu} />;
});

const SetLine = memo(function SetLine(props: PartProps & { rowId: string; lastSets: LastSets }): ReactNode {
  const { editor, itemId, rowId, lastSets } = props;
  const set = useItem(props, (item, log) => {
    const row = item.rows.find(({ id }) => id === rowId);
    if (!row) return undefined;

    const number = rowNumber({ item, row });
    const last = number === null ? null : (lastSets[item.exercise.id]?.[number - 1] ?? null);
    const current = editor.live && currentRow(log)?.row === row;
    return { exercise: item.exercise, row, number, current, last: editor.live ? last : undefined };
  });

  return set && <SetRow {...set} itemId={itemId} actions={editor.rowActions} />;
});

const Footer = memo(function Footer(props: PartProps): ReactNode {
  const footer = useItem(props, (item) => ({
    name: item.exercise.name,
    skipped: item.skipped,
    begun: item.skipped && hasTicks(item),
    canHold: isHold(item.exercise) && nextRowOf(item) !== undefined,
  }));

  return footer && <ExerciseFooter {...footer} itemId={props.itemId} actions={props.editor.exerciseActions} />;
});

interface Props {
  editor: LogEditor;
  line: ListLine;
  lastSets: LastSets;
}

/** Each line watches its own part of the log, so a tick or a keystroke redraws no line that looks the same. */
export const ExerciseLine = memo(function ExerciseLine({ editor, line, lastSets }: Props): ReactNode {
  const { itemId, part } = readListLine(line);
  const slice = useItem({ editor, itemId }, (item, log) => ({
    top: part === 'heading' || (item.skipped && !hasTicks(item)),
    current: editor.live && currentRow(log)?.item === item,
  }));
  if (!slice) return null;

  return (
    <CardSlice {...slice} bottom={part === 'footer'}>
      {part === 'heading' ? (
        <Heading editor={editor} itemId={itemId} />
      ) : part === 'footer' ? (
        <Footer editor={editor} itemId={itemId} />
      ) : (
        <SetLine editor={editor} itemId={itemId} rowId={part} lastSets={lastSets} />
      )}
    </CardSlice>
  );
});
