import { RecordingPresets, setAudioModeAsync, type AudioRecorder, type RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';
import { MAX_VOICE_SECONDS, SECOND_MS, type MediaFile } from '@fifthset/domain';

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

/** The mode is the whole app's, and iOS resets what a call leaves out. Timers' beeps must still mix with music. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

/** Records until `released` or the time limit. Null for less than a second, which was a tap and not a message. */
export async function recordVoice(
  recorder: AudioRecorder,
  released: Promise<unknown>,
  onStart: (startedAt: number) => void,
): Promise<Recording | null> {
  let limit: ReturnType<typeof setTimeout> | undefined;
  await allowRecording(true);
  try {
    // Given options, iOS starts a new file instead of writing over one that may be waiting for a retry.
    await recorder.prepareToRecordAsync(VOICE_QUALITY);
    recorder.record();
    const startedAt = Date.now();
    onStart(startedAt);

    await Promise.race([released, new Promise((end) => (limit = setTimeout(end, MAX_VOICE_SECONDS * SECOND_MS)))]);
    const seconds = Math.min((Date.now() - startedAt) / SECOND_MS, MAX_VOICE_SECONDS);
    await recorder.stop();

    if (seconds < 1 || !recorder.uri) return null;
    return { file: { uri: recorder.uri, mimeType: MIME_TYPE }, durationSec: Math.round(seconds) };
  } finally {
    clearTimeout(limit);
    await allowRecording(false);
  }
}
