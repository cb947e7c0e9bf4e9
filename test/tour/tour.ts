import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const TOUR_FILE = join(__dirname, '../../.cache/tour.json');

/** The demo club on the test site, as the tests that visit every screen need to know it. */
export interface Tour {
  /** Of each person, and of the records that links name. */
  ids: Record<string, string>;
  /** What the device holds at the start: Noor is in the middle of a workout and a Tabata. */
  storage: Record<string, string>;
  /** Every document by its path, for tests that run without a server. */
  documents: Record<string, { id: string }>;
}

export function fillLink(link: string, ids: Tour['ids']) {
  return link.replace(/\{(\w+)\}/g, (_, name) => String(ids[name]));
}

export function readTour() {
  const tour: Tour = JSON.parse(readFileSync(TOUR_FILE, 'utf8'));
  return { ...tour, pathOf: (link: string) => fillLink(link, tour.ids) };
}
