import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localDay, SECOND_MS, type Day } from '@fifthset/domain';

function useClock<T>(read: () => T, everyMs: number): T {
  const [value, setValue] = useState(read);

  useEffect(() => {
    const refresh = (): void => setValue(read);
    const timer = setInterval(refresh, everyMs);
    // Timers stand still in the background.
    const foreground = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      foreground.remove();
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
