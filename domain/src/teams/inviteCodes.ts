import { DAY_MS, MINUTE_MS } from '../common';

export const CODE_LENGTH = 6;
/** Without 0, O, 1 and I, which look alike on a whiteboard. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LIFETIME_MS = 30 * DAY_MS;
export const CODE_TRIES = 10;
export const CODE_TRIES_WINDOW_MS = 15 * MINUTE_MS;

const CODE = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);

/** The code in what someone typed or pasted: in any letter case, with spaces or dashes, or within an invite link. */
export function readInviteCode(typed: string): string | null {
  const candidate = /\bjoin\/(\w+)/i.exec(typed)?.[1] ?? typed;
  const code = candidate.replace(/[\s\-–]/g, '').toUpperCase();
  return CODE.test(code) ? code : null;
}

export function hasExpired({ expiresAt }: { expiresAt: number }, now: number): boolean {
  return now >= expiresAt;
}
