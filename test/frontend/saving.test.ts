import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openStores } from '@fifthset/frontend/src/store';
import { afterPaint } from '@fifthset/frontend/src/utils/afterPaint';
import { memoryStorage } from '../emulator/memoryStorage';

const app = vi.hoisted(() => ({
  currentState: 'active',
  listeners: new Set<() => void>(),
  addEventListener(_: string, listener: () => void) {
    app.listeners.add(listener);
    return { remove: () => app.listeners.delete(listener) };
  },
}));
vi.mock('react-native', () => ({ AppState: app }));
vi.stubGlobal('requestAnimationFrame', (draw: () => void) => setTimeout(draw, 16));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a change is stored once the screen has answered, and with no timer as soon as the app is left', async () => {
  const storage = memoryStorage();
  const { liveWorkout } = await openStores(storage, afterPaint);
  const noteAfterRestart = async () => (await openStores(storage)).liveWorkout.getState().note;

  liveWorkout.setState({ note: 'in front' });
  expect(await noteAfterRestart()).toBe('');
  vi.runAllTimers();
  expect(await noteAfterRestart()).toBe('in front');

  liveWorkout.setState({ note: 'on leaving' });
  app.currentState = 'background';
  app.listeners.forEach((listener) => listener());
  expect(await noteAfterRestart()).toBe('on leaving');

  liveWorkout.setState({ note: 'in the background' });
  expect(await noteAfterRestart()).toBe('in the background');
  expect(app.listeners.size).toBe(0);
});
