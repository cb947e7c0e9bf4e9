import { MINUTE_MS, SECOND_MS } from '@fifthset/domain';

interface Retrying {
  /** Runs the job now, or straight after the run that is under way. */
  trigger(): void;
  stop(): void;
}

/** Repeats a job that fails, waiting twice as long each time, up to a minute. */
export function retrying(job: () => Promise<unknown>, onResult: (error: Error | null) => void): Retrying {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let state: 'idle' | 'running' | 'wantedAgain' | 'stopped' = 'idle';

  function finish(error: Error | null): void {
    if (state === 'stopped') return;
    const again = state === 'wantedAgain';
    state = 'idle';
    failures = error ? failures + 1 : 0;
    onResult(error);

    if (again) trigger();
    else if (error) timer = setTimeout(trigger, Math.min(MINUTE_MS, SECOND_MS * 2 ** failures));
  }

  function trigger(): void {
    if (state === 'running') state = 'wantedAgain';
    if (state !== 'idle') return;

    clearTimeout(timer);
    state = 'running';
    job().then(() => finish(null), finish);
  }

  return {
    trigger,
    stop() {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
