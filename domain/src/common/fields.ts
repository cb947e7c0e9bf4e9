import { z } from 'zod';

export const NAME_LENGTH = 80;
const NOTE_LENGTH = 1000;

/** Ids become parts of document paths, so they can hold no slash or dot. */
export const id = z.string().regex(/^[\w-]{1,300}$/);
export const day = z.iso.date();
/** Milliseconds since 1970, UTC. */
export const instant = z.int().nonnegative();
/** An instant that Firestore stamped, read as milliseconds like every other. */
export const serverInstant = z.preprocess(
  (value: number | { toMillis(): number }) => (typeof value === 'object' ? Math.floor(value?.toMillis()) : value),
  instant,
);
export const timeZone = z.string().regex(/^[\w+\-/:]{1,64}$/);
export const rating = z.int().min(1).max(10);
export const minutes = z.int().min(1).max(720);
export const count = z.int().nonnegative();
export const name = z.string().trim().min(1).max(NAME_LENGTH);
export const note = z.string().trim().max(NOTE_LENGTH);
export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
/** Made when a form opens, so that sending it again after a lost reply creates nothing twice. */
export const requestId = id.max(40);
/** Made with `newOwnedId`, so that nobody can attach, and then have deleted, another's file. */
export const mediaKey = id;

/** A day that has begun. A browser's date field turns a year typed as 27 into 0027, so that is refused too. */
export function pastDay(today: string): typeof day {
  return day
    .refine((value) => value >= '2000-01-01')
    .refine((value) => value <= today, { params: { refusal: 'futureDate' } });
}

/** Carried by every record that travels through the outbox. */
export const syncStamp = { updatedAt: instant, writeId: id };
