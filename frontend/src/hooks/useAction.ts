import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import { describeError } from '../utils/errors';
import { haptics } from '../utils/haptics';

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  busy: boolean;
}

/** Work behind a button. A second tap while it runs does nothing, and a failure is explained in a dialog. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const { t } = useTranslation();
  const { tell } = useFeedback();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      haptics.error();
      tell({ title: t('failure.action'), message: describeError(error) });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (...args) => void run(...args), busy };
}
