import { useEffect, useState } from 'react';
import { localDay, SECOND_MS, type Day } from '@fifthset/domain';
import { watchAppState } from '../utils/appState';

function useClock<T>(read: () => T, everyMs: number): T {
  const [value, setValue] = useState(read);

  useEffect(() => {
    const refresh = (): void => setValue(read);
    const timer = setInterval(refresh, everyMs);
    // Timers stand still in the background.
    const stopWatching = watchAppState(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [read, everyMs]);

  return value;
}

const readNow = (): number => Date.now();
const readToday = (): Day => localDay(Date.now());

/** The time, redrawing its component at every step. Call it in the smallest component that shows it. */
export function useNow(everyMs = SECOND_MS): number {
  return useClock(readNow, everyMs);
}

/** Today on this device. Redraws only at midnight. */
export function useToday(): Day {
  return useClock(readToday, 15 * SECOND_MS);
}
