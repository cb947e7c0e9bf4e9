import { useEffect, useRef } from 'react';
import { haptics } from '../../utils/haptics';
import { useBeep } from '../useBeep';

/** Beeps and buzzes whenever the phase changes, and at the end, where there is none. */
export function usePhaseSignal(phaseIndex: number | undefined): void {
  const beep = useBeep();
  const signalled = useRef(phaseIndex);

  useEffect(() => {
    if (signalled.current === phaseIndex) return;
    signalled.current = phaseIndex;
    beep();
    haptics.success();
  }, [phaseIndex, beep]);
}
