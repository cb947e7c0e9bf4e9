import type { RecordedPush } from './serverClient';

export async function askToShow(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

export async function show({ title, body }: RecordedPush): Promise<unknown> {
  return new Notification(title, { body });
}
