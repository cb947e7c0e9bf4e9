import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { replaceLines, type PastedLine } from '@fifthset/domain/text';
import { PastedExercise } from '../../components/planText/PastedExercise';
import { PastedLineCard } from '../../components/planText/PastedLineCard';
import { Figures, Notice, Stack, SwitchRow, useContentStyle, type MenuItem } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import type { PastedPlanControls } from '../../hooks/planText/usePastedPlan';
import { formatNumber } from '../../utils/numbers';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { LineSheet } from './LineSheet';

interface Props extends Pick<PastedPlanControls, 'plan' | 'match'> {
  text: string;
  /** Every correction is an edit of the text, which is then read again. */
  onChange: (text: string) => void;
}

export function PastePreview({
  plan: { content, lines, labels, newExercises },
  match,
  text,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('planText');
  const { toast } = useFeedback();
  const [onlyFlagged, setOnlyFlagged] = useState(false);
  const [editing, setEditing] = useState<PastedLine | null>(null);
  const [matching, setMatching] = useState<string | null>(null);
  const flagged = lines.filter(({ flag }) => flag);

  const rewrite = (line: PastedLine, replacement: string): void => onChange(replaceLines(text, line, replacement));

  function remove(line: PastedLine): void {
    rewrite(line, '');
    toast(t('line.removed'), () => onChange(text));
  }

  function renderLine(line: PastedLine): ReactElement {
    const { entries, asCue } = line;
    const actions: (MenuItem | false)[] = [
      { label: t('line.edit'), icon: 'create-outline', onPress: () => setEditing(line) },
      ...entries.map(({ read: { name } }): MenuItem => ({
        label: t('line.match', { name }),
        icon: 'swap-horizontal',
        onPress: () => setMatching(name),
      })),
      asCue !== null && { label: t('line.asCue'), icon: 'chatbox-outline', onPress: () => rewrite(line, asCue) },
      { label: t('line.remove'), icon: 'trash-outline', destructive: true, onPress: () => remove(line) },
    ];

    return (
      <PastedLineCard line={line} actions={actions} onEdit={() => setEditing(line)}>
        {entries.map((entry) => (
          <PastedExercise
            key={entry.item.id}
            entry={entry}
            label={labels.get(entry.item.id)}
            onMatch={(exercise) => match(entry.read.name, exercise)}
          />
        ))}
      </PastedLineCard>
    );
  }

  const header = (
    <Stack gap="sm">
      <Figures
        figures={[
          {
            value: formatNumber(content.items.length),
            caption: t('figures.exercises', { count: content.items.length }),
          },
          { value: formatNumber(content.days.length), caption: t('figures.days', { count: content.days.length }) },
          {
            value: formatNumber(flagged.length),
            caption: t('figures.flagged'),
            ink: flagged.length > 0 ? 'caution' : 'good',
          },
        ]}
      />
      {content.items.length === 0 && <Notice text={t('nothing')} />}
      {newExercises.length > 0 && <Notice tone="info" text={t('newExercises', { count: newExercises.length })} />}
      {flagged.length > 0 && <SwitchRow title={t('onlyFlagged')} value={onlyFlagged} onChange={setOnlyFlagged} />}
    </Stack>
  );

  return (
    <>
      <FlatList
        data={onlyFlagged && flagged.length > 0 ? flagged : lines}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) => renderLine(item)}
        ListHeaderComponent={header}
        windowSize={7}
        contentContainerStyle={useContentStyle('sm')}
      />
      {editing && (
        <LineSheet line={editing} onSave={(edited) => rewrite(editing, edited)} onClose={() => setEditing(null)} />
      )}
      {matching !== null && (
        <ExercisePicker
          onPick={([exercise]) => exercise && match(matching, exercise)}
          onClose={() => setMatching(null)}
        />
      )}
    </>
  );
}
