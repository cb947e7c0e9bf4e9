import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { webAddress } from '../config/environment';

/** A link to one of the app's paths, for someone else. A web address also opens for those without the app. */
export function linkTo(path: string): string {
  return Platform.OS !== 'web' && webAddress ? `${webAddress.replace(/\/$/, '')}/${path}` : Linking.createURL(path);
}

/** Opens the device's mail app with a message that is ready to send. */
export async function composeEmail(to: string, subject: string, body: string): Promise<void> {
  const address = to.split('@').map(encodeURIComponent).join('@');
  await Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`);
}
