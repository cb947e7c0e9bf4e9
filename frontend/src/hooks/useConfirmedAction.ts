import { useFeedback } from '../context/feedback';
import type { Question } from '../types/feedback';
import { useAction, type Action } from './useAction';

/** An action that asks first. The question is destructive unless it says otherwise. */
export function useConfirmedAction<Args extends unknown[]>(
  ask: (...args: Args) => Question,
  work: (...args: NoInfer<Args>) => Promise<unknown>,
): Action<Args> {
  const { confirm } = useFeedback();

  return useAction(async (...args: Args) => {
    if (await confirm({ destructive: true, ...ask(...args) })) await work(...args);
  });
}
