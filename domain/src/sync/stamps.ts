import { MINUTE_MS } from '../common';

export interface SyncStamp {
  updatedAt: number;
  writeId: string;
}

/** Rules refuse a stamp five minutes ahead; one this far ahead came from a wrong clock. */
const AHEAD_TOLERANCE_MS = MINUTE_MS;

/** An edit always outranks the version it was made on, even when this device's clock is behind. */
export function nextUpdatedAt(now: number, previous: number | undefined): number {
  return Math.max(Math.round(now), (previous ?? 0) + 1);
}

export function isStampedInFuture({ updatedAt }: SyncStamp, serverNow: number): boolean {
  return updatedAt > serverNow + AHEAD_TOLERANCE_MS;
}

/** How a queued write stands against the server's copy. Null means that it should be sent. */
export function settledBy(stored: SyncStamp | undefined, ours: SyncStamp): 'synced' | 'stale' | null {
  if (!stored) return null;
  if (stored.writeId === ours.writeId) return 'synced';
  return stored.updatedAt >= ours.updatedAt ? 'stale' : null;
}
