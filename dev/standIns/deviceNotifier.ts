import { Platform } from 'react-native';
import { isRefusal, SECOND_MS, type Notifier } from '@fifthset/domain';
import * as browserNotices from './browserNotices';
import { pushLog, type RecordedPush } from './serverClient';

const POLL_MS = 2 * SECOND_MS;

/** While the app is open, shows the signed-in user's new pushes as this device's own notifications. */
export function deviceNotifier(address: string, currentUserId: () => string | undefined): Notifier {
  const log = pushLog(address);
  let seen: { userId?: string; count: number } = { count: 0 };
  let polling = false;

  async function takeNew(): Promise<RecordedPush[]> {
    const userId = currentUserId();
    const pushes = userId ? await log.sentTo(userId) : [];
    const fresh = userId === seen.userId ? pushes.slice(seen.count) : [];
    seen = { userId, count: pushes.length };
    return fresh;
  }

  async function poll(show: (push: RecordedPush) => Promise<unknown>): Promise<void> {
    try {
      for (const push of await takeNew()) await show(push);
    } catch (error) {
      if (!isRefusal(error, 'noConnection')) throw error;
    } finally {
      setTimeout(() => void poll(show), POLL_MS);
    }
  }

  return {
    notify: log.notify,

    async register() {
      const notices = Platform.OS === 'web' ? browserNotices : await import('./phoneNotices');
      if (!(await notices.askToShow()) || polling) return;
      polling = true;
      await poll(notices.show);
    },
  };
}
