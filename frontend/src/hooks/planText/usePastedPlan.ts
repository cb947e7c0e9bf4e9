import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LibraryExercise } from '@fifthset/domain';
import { isLeftOut, pastedPlan, readPlanText, withExerciseIds, type PastedPlan } from '@fifthset/domain/text';
import { useFeedback } from '../../context/feedback';
import { numberedDay } from '../../utils/plans';
import { useExercises, useSaveExercise } from '../exercises/useExercises';
import { useOpenAsDraft } from '../plans/useOpenAsDraft';

const LINES_QUOTED = 3;
const QUOTE_LENGTH = 80;

export interface PastedPlanControls {
  plan: PastedPlan;
  /** Makes every line with this name mean the exercise. */
  match: (name: string, exercise: LibraryExercise) => void;
  /** Asks about lines that would be lost, adds the new exercises to the library and opens the builder. */
  open: () => Promise<void>;
}

export function usePastedPlan(text: string): PastedPlanControls {
  const { t } = useTranslation('planText');
  const { confirm } = useFeedback();
  const library = useExercises();
  const saveExercise = useSaveExercise();
  const openAsDraft = useOpenAsDraft();
  const [chosen, setChosen] = useState<ReadonlyMap<string, LibraryExercise>>(new Map());

  const plan = useMemo(
    () => pastedPlan(readPlanText(text), { library, chosen, untitled: t('untitled'), nameDay: numberedDay }),
    [text, library, chosen, t],
  );

  async function open(): Promise<void> {
    const lost = plan.lines.filter(isLeftOut).map((line) => line.text.trim().slice(0, QUOTE_LENGTH));
    const question = {
      title: t('leftOut.title', { count: lost.length }),
      message: lost.slice(0, LINES_QUOTED).join('\n'),
      confirm: t('leftOut.confirm'),
      cancel: t('leftOut.cancel'),
    };
    if (lost.length > 0 && !(await confirm(question))) return;

    const savedIds = new Map<string, string>();
    for (const { id, ...details } of plan.newExercises) savedIds.set(id, (await saveExercise(details)).id);
    openAsDraft(withExerciseIds(plan.content, savedIds));
  }

  return { plan, match: (name, exercise) => setChosen(new Map(chosen).set(name, exercise)), open };
}
