import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import type { MaxEntry } from '../../types/assignments';
import { useAction, type Action } from '../useAction';

/** Lists the increases and asks, because a mistyped set would otherwise raise every target at once. */
export function useAcceptSuggestions(): Action<[MaxEntry[]]> {
  const { t } = useTranslation('assignments');
  const { confirm, toast } = useFeedback();
  const { call } = useServices();

  return useAction(async (entries) => {
    const changes = entries.flatMap(({ athlete, lift, suggestion }) =>
      suggestion ? { athleteId: athlete.id, name: athlete.name, exercise: lift, kg: suggestion.kg } : [],
    );
    const count = changes.length;
    const lines = changes.map(({ name, exercise, kg }) => t('maxes.acceptLine', { name, lift: exercise.name, kg }));
    const question = {
      title: t('maxes.acceptTitle', { count }),
      message: lines.join('\n'),
      confirm: t('maxes.accept'),
    };
    if (!(await confirm(question))) return;

    await call('setWorkingMaxes', { changes });
    toast(t('maxes.saved', { count }));
  });
}
