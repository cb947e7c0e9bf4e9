import { isAppInFront, watchAppState } from './appState';

/** Runs `work` once the next frame is on screen. The background has no frames, so leaving the app runs it at once. */
export function afterPaint(work: () => void): void {
  if (!isAppInFront()) return work();

  let due = true;
  const stopWatching = watchAppState(run);
  function run(): void {
    if (!due) return;
    due = false;
    stopWatching();
    work();
  }
  requestAnimationFrame(() => setTimeout(run));
}
