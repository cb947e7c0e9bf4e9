import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MEASURE_VALUES, readRow, type ExerciseInfo, type LogRow, type SetValues } from '@fifthset/domain';
import { colors, corners, spacing, tones } from '../../constants/theme';
import type { SetRowActions } from '../../types/workouts';
import { describeValueProblem, nameSet } from '../../utils/workouts';
import { Icon, Row, Text, Touchable } from '../ui';
import { setColumns } from './setColumns';
import { SetRowLead } from './SetRowLead';
import { SetValueInput } from './SetValueInput';
import { unlayered } from './unlayered';

interface Props {
  itemId: string;
  exercise: ExerciseInfo;
  row: LogRow;
  number: number | null;
  last: SetValues | null | undefined;
  current: boolean;
  actions: SetRowActions;
}

export function SetRow(props: Props): ReactNode {
  const { itemId, exercise, row, number, last, current, actions } = props;
  const key = { itemId, rowId: row.id };
  const setName = nameSet(exercise.name, number);
  const { shown, required } = MEASURE_VALUES[exercise.measure];

  // An empty field is no fault until the athlete tries to tick its set.
  const [asked, setAsked] = useState(false);
  const { invalid, missing } = readRow(exercise, row);
  const wanting = [...invalid, ...missing];
  const faults = asked || row.done ? wanting : invalid;

  const frame = useRef<View>(null);
  const firstWanting = useRef<TextInput>(null);
  useEffect(
    () =>
      actions.register(row.id, {
        measureInWindow: (onMeasured) => frame.current?.measureInWindow(onMeasured),
        showProblem() {
          setAsked(true);
          firstWanting.current?.focus();
        },
      }),
    [actions, row.id],
  );

  return (
    <View ref={frame} collapsable={false} style={[unlayered, styles.row, row.done && styles.done]}>
      <Row gap="xs" style={unlayered}>
        <SetRowLead {...key} setName={setName} number={number} last={last} actions={actions} />
        {shown.map((name) => (
          <SetValueInput
            key={name}
            {...key}
            ref={name === wanting[0] ? firstWanting : undefined}
            name={name}
            setName={setName}
            text={row.typed[name] ?? ''}
            optional={!required.includes(name)}
            invalid={faults.includes(name)}
            actions={actions}
          />
        ))}
        <Touchable
          role="checkbox"
          aria-label={setName}
          aria-checked={row.done}
          onPress={() => actions.toggle(key)}
          style={[unlayered, setColumns.edge, styles.tick, current && styles.tickNext, row.done && styles.ticked]}
        >
          <Icon name="checkmark" size={24} ink={row.done ? 'onFill' : current ? 'brand' : 'secondary'} />
        </Touchable>
      </Row>
      {faults.map((name) => (
        <Text key={name} role="alert" variant="small" ink="danger" style={styles.problem}>
          {describeValueProblem(name, row.typed[name])}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  done: { backgroundColor: tones.good.tint },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  tickNext: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
  ticked: { borderColor: tones.good.fill, backgroundColor: tones.good.fill },
  problem: { paddingTop: spacing.xs, textAlign: 'right' },
});
