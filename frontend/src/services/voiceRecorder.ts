import { RecordingPresets, type AudioRecorder, type RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';
import { MAX_VOICE_SECONDS, SECOND_MS, type MediaFile } from '@fifthset/domain';
import { setAudioMode } from './audioMode';

/** The low preset would be enough for speech, but on Android it makes files that an iPhone can't play. */
export const VOICE_QUALITY: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};
const MIME_TYPE = Platform.OS === 'web' ? 'audio/webm' : 'audio/mp4';

export interface Recording {
  file: MediaFile;
  durationSec: number;
}

function untilReleasedOrFull(released: Promise<unknown>): Promise<unknown> {
  return new Promise((end) => {
    const limit = setTimeout(end, MAX_VOICE_SECONDS * SECOND_MS);
    void released.then(end).then(() => clearTimeout(limit));
  });
}

/** Records until `released` or the time limit. Null for less than a second, which was a tap and not a message. */
export async function recordVoice(
  recorder: AudioRecorder,
  released: Promise<unknown>,
  onStart: (startedAt: number) => void,
): Promise<Recording | null> {
  await setAudioMode('recording');
  try {
    // Given options, iOS starts a new file instead of writing over one that may be waiting for a retry.
    await recorder.prepareToRecordAsync(VOICE_QUALITY);
    recorder.record();
    const startedAt = Date.now();
    onStart(startedAt);

    await untilReleasedOrFull(released);
    const seconds = Math.min((Date.now() - startedAt) / SECOND_MS, MAX_VOICE_SECONDS);
    await recorder.stop();

    if (seconds < 1 || !recorder.uri) return null;
    return { file: { uri: recorder.uri, mimeType: MIME_TYPE }, durationSec: Math.round(seconds) };
  } finally {
    await setAudioMode('playback');
  }
}
