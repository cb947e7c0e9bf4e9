import * as Notifications from 'expo-notifications';
import type { RecordedPush } from './serverClient';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function askToShow(): Promise<boolean> {
  // Android asks for permission only once the app has a channel.
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Fifth Set',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export function show(content: RecordedPush): Promise<unknown> {
  return Notifications.scheduleNotificationAsync({ content, trigger: null });
}
