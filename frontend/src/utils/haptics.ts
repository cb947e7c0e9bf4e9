import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A browser has only a coarse buzz, and logs an error when that does not follow a tap.
const onPhone = (play: () => Promise<void>) => (): void => {
  if (Platform.OS !== 'web') void play();
};

export const haptics = {
  selection: onPhone(Haptics.selectionAsync),
  light: onPhone(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: onPhone(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: onPhone(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: onPhone(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  error: onPhone(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
