import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { findRow, setValueStep, stepSetValue } from '@fifthset/domain';
import { Button, Row } from '../../components/ui';
import type { LogEditor } from '../../hooks/workouts/logEditor';
import { formatSet } from '../../utils/sets';

/** Minus and plus for the value that is being edited, right above the keyboard. Otherwise it shows its children. */
export function Steppers({ editor, children }: PropsWithChildren<{ editor: LogEditor }>): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const cell = useStore(editor.view, (view) => view.cell);
  const exercise = useStore(editor.store, ({ log }) => cell && findRow(log, cell)?.item.exercise);
  if (!cell || !exercise) return children;

  const step = formatSet({ [cell.name]: setValueStep(exercise, cell.name) });
  return (
    <Row>
      {([-1, 1] as const).map((direction) => (
        <Button
          key={direction}
          flex={1}
          variant="secondary"
          label={t(direction < 0 ? 'dock.minus' : 'dock.plus', { step })}
          onPress={() => editor.change((log) => stepSetValue(log, cell, cell.name, direction))}
        />
      ))}
      <Button variant="outline" label={t('common:done')} onPress={editor.stopTyping} />
    </Row>
  );
}
