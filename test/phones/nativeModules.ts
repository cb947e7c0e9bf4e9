import { jest } from '@jest/globals';

// The stand-ins that these libraries ship for their native halves. jest-expo has those of Expo's modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// A build embeds the scheme, and the system hands over the link.
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `fifthset://${path}`,
  getLinkingURL: jest.fn(),
  useLinkingURL: () => null,
}));

// jest-expo has no stand-in for the audio module's native classes.
jest.mock('expo-audio', () => {
  const [player, recorder] = [{ play() {}, pause() {}, seekTo: async () => {} }, { isRecording: false }];
  return {
    RecordingPresets: { HIGH_QUALITY: {}, LOW_QUALITY: {} },
    setAudioModeAsync: async () => {},
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
    useAudioRecorder: () => recorder,
  };
});

// Nor for Android's date dialogs, which the library looks for as it loads.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
