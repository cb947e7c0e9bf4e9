import { useAudioRecorder } from 'expo-audio';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { recordVoice, VOICE_QUALITY, type Recording } from '../../services/voiceRecorder';
import { haptics } from '../../utils/haptics';
import { useAction } from '../useAction';
import { usePermission } from './usePermission';

interface VoiceRecorder {
  /** Null unless it is recording. */
  startedAt: number | null;
  hold: () => void;
  release: (how: { cancel: boolean }) => void;
}

export function useVoiceRecorder(onRecorded: (recording: Recording) => void): VoiceRecorder {
  const { t } = useTranslation('chat');
  const { toast } = useFeedback();
  const isAllowed = usePermission();
  const recorder = useAudioRecorder(VOICE_QUALITY);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const release = useRef<VoiceRecorder['release']>(null);

  // A layout effect, so that the microphone is given back before expo-audio disposes of the recorder.
  useLayoutEffect(() => () => release.current?.({ cancel: true }), []);

  const hold = useAction(async () => {
    const finger = { down: true, cancel: false };
    const released = new Promise((resolve) => {
      release.current = ({ cancel }) => resolve(Object.assign(finger, { down: false, cancel }));
    });
    if (!(await isAllowed('microphone'))) return;
    // Answering the system's question takes the finger off the button.
    if (!finger.down) return toast(t('voice.tooShort'));

    haptics.medium();
    const recording = await recordVoice(recorder, released, setStartedAt).finally(() => setStartedAt(null));
    if (finger.cancel) return;
    if (recording) onRecorded(recording);
    else toast(t('voice.tooShort'));
  });

  return { startedAt, hold: hold.run, release: (how) => release.current?.(how) };
}
