import { useAudioPlayer } from 'expo-audio';
import { useCallback } from 'react';
import beep from '../../assets/beep.wav';
import { useFeedback } from '../context/feedback';
import { setAudioMode } from '../services/audioMode';
import { describeError } from '../utils/errors';

/** A short tone that plays over the athlete's music without pausing it, and with the ringer off. */
export function useBeep(): () => void {
  const player = useAudioPlayer(beep);
  const { toast } = useFeedback();

  return useCallback(() => {
    // The mode belongs to the whole app, and recording a voice message changes it.
    Promise.all([setAudioMode('playback'), player.seekTo(0)])
      .then(() => player.play())
      .catch((error: unknown) => toast(describeError(error)));
  }, [player, toast]);
}
