import { setAudioModeAsync } from 'expo-audio';

/** The app's sounds play over the user's music, and on silent. iOS resets whatever a call leaves out. */
export function setAudioMode(use: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: use === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
}
