import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

/** Lets Expo start and export with no internet and no display. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

/** A problem that the person at the terminal can fix. It is printed as one line, without a stack. */
export class SetupError extends Error {}

/** Runs a command to its end, showing its output. */
export async function run(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  const [code] = await once(spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options }), 'exit');
  if (code !== 0) throw new SetupError(`Failed: ${command} ${args.join(' ')}`);
}

export type Defer = (cleanUp: () => unknown) => void;

/** A script's body. What it defers is undone in reverse order when it ends, fails or is interrupted. */
export function script(body: (defer: Defer) => Promise<unknown>): void {
  const cleanUps: (() => unknown)[] = [];
  let ending = false;

  async function end(code: number, error?: unknown): Promise<void> {
    if (ending) return;
    ending = true;
    if (error) console.error(error instanceof SetupError ? error.message : error);
    while (cleanUps.length > 0) await cleanUps.pop()?.();
    process.exit(code);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));
  body((cleanUp) => cleanUps.push(cleanUp)).then(
    () => end(0),
    (error: unknown) => end(1, error),
  );
}

export function untilInterrupted(): Promise<never> {
  return new Promise(() => undefined);
}
