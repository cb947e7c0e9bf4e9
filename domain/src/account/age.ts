import type { Day } from '../common';

const ADULT_AGE = 18;
const OLDEST_AGE = 120;

/** Someone born on 29 February has their birthday on 1 March in other years. */
function birthday(birthDate: Day, age: number): Day {
  const date = new Date(birthDate);
  date.setUTCFullYear(date.getUTCFullYear() + age);
  return date.toISOString().slice(0, 10);
}

export function adultOn(birthDate: Day): Day {
  return birthday(birthDate, ADULT_AGE);
}

export function isMinorOn(birthDate: Day, today: Day): boolean {
  return today < adultOn(birthDate);
}

export function isPlausibleBirthDate(birthDate: Day, today: Day): boolean {
  return birthDate < today && birthday(birthDate, OLDEST_AGE) > today;
}
