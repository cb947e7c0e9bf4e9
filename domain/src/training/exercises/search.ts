import { withoutCaseOrAccents } from '../../common';

const SHORTHAND = new Map([
  ['bb', 'barbell'],
  ['cmj', 'countermovement jump'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['med', 'medicine'],
  ['ohp', 'overhead press'],
  ['rdl', 'romanian deadlift'],
  ['sl', 'single leg'],
]);

/** A name's words without case, accents, punctuation or plural endings. */
function wordsOf(name: string): string[] {
  return withoutCaseOrAccents(name)
    .replace(/['’]/g, '')
    .split(/[\s\-–—_/.,()]+/)
    .map((word) => word.replace(/(ss)es$|([^s])s$/, '$1$2'))
    .flatMap((word) => (SHORTHAND.get(word) ?? word).split(' '))
    .filter(Boolean);
}

const spellingOf = (name: string): string => wordsOf(name).join('');

/** The exercise with this name, however it is spelt: `pushups` finds Push-up. */
export function findByName<T extends { name: string }>(exercises: readonly T[], typed: string): T | undefined {
  const wanted = spellingOf(typed);
  return exercises.find(({ name }) => spellingOf(name) === wanted);
}

/** Those whose names hold every typed word, in any order. An exact name comes first; the rest keep their order. */
export function searchExercises<T extends { name: string }>(exercises: readonly T[], typed: string): T[] {
  const words = wordsOf(typed);
  const found = exercises.filter(({ name }) => {
    const spelling = spellingOf(name);
    return words.every((word) => spelling.includes(word)) || name.toLowerCase().includes(typed.trim().toLowerCase());
  });
  const exact = findByName(found, typed);
  return exact ? [exact, ...found.filter((other) => other !== exact)] : found;
}
