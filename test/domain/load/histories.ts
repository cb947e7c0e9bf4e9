import { addDays, emptyLoadSummary, type LoadSummary, type User } from '@fifthset/domain';

export const TODAY = '2027-08-09';
export const ago = (days: number) => addDays(TODAY, -days);

/** A summary from loads by how many days ago they were. The oldest is the first load. */
export function summaryOf(loads: Record<number, number>, name = 'Ida'): LoadSummary {
  const days = Object.fromEntries(Object.entries(loads).map(([offset, load]) => [ago(Number(offset)), load]));
  const user = { id: name, displayName: name, timeZone: 'UTC' } as User;
  return { ...emptyLoadSummary(user), days, firstLoadOn: Object.keys(days).sort()[0] ?? null };
}

export const withSums = (acute: number, total: number, name?: string) =>
  summaryOf({ 0: acute, 27: total - acute }, name);
