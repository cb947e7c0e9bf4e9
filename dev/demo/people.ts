import type { Credentials } from '@fifthset/domain';

const PASSWORD = 'fifthset-demo';

export interface Character {
  name: string;
  age: number;
  role?: 'coach' | 'guardian';
  /** Scales the weights that she lifts. */
  strength?: number;
  /** Extra beach sessions this week bring her ratio up to this. */
  ratio?: number;
  /** She has done nothing for this many days. */
  awayDays?: number;
  /** She joined this many days ago. */
  newDays?: number;
}

/** Everyone is invented. The key is also the first part of the login. */
export const CAST = {
  marta: { name: 'Marta Lindqvist', age: 41, role: 'coach' },
  jonas: { name: 'Jonas Okafor', age: 34, role: 'coach' },

  ana: { name: 'Ana Ribeiro', age: 24, ratio: 0.95 },
  freya: { name: 'Freya Dunmore', age: 27, strength: 1.2, ratio: 1.65 },
  yuki: { name: 'Yuki Hamada', age: 22, strength: 0.85, ratio: 1.4 },
  chiara: { name: 'Chiara Bellandi', age: 29, strength: 1.1, ratio: 1.1 },
  selin: { name: 'Selin Aydemir', age: 25, awayDays: 6 },
  tess: { name: 'Tess van Rooij', age: 20, strength: 0.9, newDays: 10 },

  noor: { name: 'Noor Haddad', age: 17, strength: 0.8, ratio: 1.56 },
  mia: { name: 'Mia Kowalczyk', age: 15, strength: 0.6 },
  lotte: { name: 'Lotte Brandt', age: 16, strength: 0.7, ratio: 1.2 },
  zofia: { name: 'Zofia Kowalczyk', age: 14 },

  ewa: { name: 'Ewa Kowalczyk', age: 46, role: 'guardian' },
  karim: { name: 'Karim Haddad', age: 50, role: 'guardian' },
  petra: { name: 'Petra Brandt', age: 44, role: 'guardian' },

  sam: { name: 'Sam Whitlock', age: 31 },
} satisfies Record<string, Character>;

export type Key = keyof typeof CAST;

const SUGGESTED_LOGINS: [Key, string][] = [
  ['marta', 'coach of the First Team, and club admin'],
  ['jonas', 'coach of the Under 18s'],
  ['ana', 'athlete with a workout due today'],
  ['noor', 'athlete in both teams'],
  ['mia', 'athlete aged 15'],
  ['ewa', 'her guardian, with an approval waiting'],
  ['sam', 'athlete with no team and no data'],
];

export function loginOf(key: Key): Credentials {
  return { email: `${key}@example.com`, password: PASSWORD };
}

export function describeLogins(): string {
  const lines = SUGGESTED_LOGINS.map(([key, who]) => `  ${loginOf(key).email.padEnd(20)}${who}`);
  return [`Demo logins, all with the password ${PASSWORD}`, ...lines].join('\n');
}
