import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { playVoice, type Playback } from '../../services/voicePlayer';
import type { Loadable } from '../../types/loadable';

export function useVoicePlayback(url: Loadable<string>): { playing: boolean; seconds: number; toggle: () => void } {
  const { t } = useTranslation('chat');
  const { toast } = useFeedback();
  const playback = useRef<Playback>(null);
  const [playing, setPlaying] = useState(false);
  const [seconds, setSeconds] = useState(0);
  useEffect(() => () => playback.current?.stop(), []);

  function onEnd({ failed }: { failed: boolean }): void {
    playback.current = null;
    setPlaying(false);
    setSeconds(0);
    if (!failed) return;
    toast(t('voice.failed'));
    url.retry();
  }

  function toggle(): void {
    if (!url.data) return onEnd({ failed: url.error !== null });

    if (playing) playback.current?.pause();
    else if (playback.current) playback.current.resume();
    else playback.current = playVoice(url.data, { onProgress: setSeconds, onEnd });
    setPlaying(!playing);
  }

  return { playing, seconds, toggle };
}
