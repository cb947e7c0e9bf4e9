import { createAudioPlayer } from 'expo-audio';
import { setAudioMode } from './audioMode';

export interface Playback {
  pause(): void;
  resume(): void;
  stop(): void;
}

interface PlaybackListener {
  onProgress: (seconds: number) => void;
  onEnd: (result: { failed: boolean }) => void;
}

let current: Playback | null = null;

/** Plays a voice message from its start, and ends the one that was playing. */
export function playVoice(uri: string, { onProgress, onEnd }: PlaybackListener): Playback {
  current?.stop();

  const player = createAudioPlayer({ uri }, { updateInterval: 200 });
  const updates = player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish, error }) => {
    if (didJustFinish || error) end(!!error);
    else onProgress(currentTime);
  });

  function end(failed: boolean): void {
    if (current !== playback) return;
    current = null;
    updates.remove();
    player.pause();
    player.release();
    onEnd({ failed });
  }

  const playback: Playback = { pause: () => player.pause(), resume: () => player.play(), stop: () => end(false) };
  current = playback;
  setAudioMode('playback').then(
    () => current === playback && player.play(),
    () => end(true),
  );
  return playback;
}
