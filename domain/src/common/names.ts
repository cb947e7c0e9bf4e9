export function withoutCaseOrAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether a person's name holds every typed word, in any order, whatever the case, accents and spacing. */
export function nameMatches(name: string, typed: string): boolean {
  const spelling = withoutCaseOrAccents(name).replace(/\s/g, '');
  const words = withoutCaseOrAccents(typed).split(/[\s'’-]+/);
  return words.every((word) => spelling.includes(word));
}

export function searchPeople<T extends { name: string }>(people: readonly T[], typed: string): T[] {
  return people.filter(({ name }) => nameMatches(name, typed));
}

// Made on first use, since it loads the locale's tables.
let collator: Intl.Collator | undefined;

/** Alphabetical, with U9 before U12. */
export function compareNames(a: string, b: string): number {
  collator ??= new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  return collator.compare(a, b);
}
