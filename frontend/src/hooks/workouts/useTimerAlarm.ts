import { useEffect } from 'react';
import { SECOND_MS, settleTimer } from '@fifthset/domain';
import { watchAppState } from '../../utils/appState';
import { haptics } from '../../utils/haptics';
import { useBeep } from '../useBeep';
import type { LogEditor } from './logEditor';

const CHECK_EVERY_MS = 200;
/** A timer that ran out longer ago did so in the background, and a beep now would only startle. */
const STILL_NEWS_MS = 2 * SECOND_MS;

/** Ends a rest or a hold when its stored time has come, with a beep. It redraws nothing while it waits. */
export function useTimerAlarm({ store, change }: LogEditor): void {
  const beep = useBeep();

  useEffect(() => {
    function check(): void {
      const now = Date.now();
      const { timer } = store.getState().log;
      if (!timer || now < timer.endsAt) return;

      change((log) => settleTimer(log, now));
      if (now - timer.endsAt > STILL_NEWS_MS) return;
      beep();
      haptics.warning();
    }

    check();
    const checking = setInterval(check, CHECK_EVERY_MS);
    const stopWatching = watchAppState(check);
    return () => {
      clearInterval(checking);
      stopWatching();
    };
  }, [store, change, beep]);
}
