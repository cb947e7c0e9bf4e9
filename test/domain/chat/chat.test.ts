import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isMinor, noAccess, participantsOf, searchPeople, unreadIn, type Access } from '@fifthset/domain';

const NOW = 1000;
const IDS = ['father', 'b', 'c', 'd'];

const accessOf = (id: string): fc.Arbitrary<Access> =>
  fc
    .record({
      adultAt: id === 'father' ? fc.constant(0) : fc.constantFrom(0, NOW, NOW + 1, NOW + 2),
      teamIds: fc.subarray(['team', 'other']),
      coachIds: fc.subarray(IDS),
      guardianIds: fc.subarray(['father', 'mother'].filter((other) => other !== id)),
    })
    .map((grants) => ({ ...noAccess(id, 0), ...grants }));

test('whoever is chosen, an open conversation holds no minor without all of her guardians', () => {
  const kinds = fc.constantFrom(
    { type: 'direct', teamId: null } as const,
    { type: 'group', teamId: 'team' } as const,
    { type: 'team', teamId: 'team' } as const,
  );

  fc.assert(
    fc.property(kinds, fc.tuple(...IDS.map(accessOf)), (kind, everyone) => {
      const people = kind.type === 'direct' ? everyone.slice(0, 2) : everyone;
      const { memberIds, guardianIds, frozen } = participantsOf(kind, people, NOW);
      const members = people.filter(({ id }) => memberIds.includes(id));
      const minors = members.filter((member) => isMinor(member, NOW));
      fc.pre(!frozen && minors.length > 0);

      for (const minor of minors) {
        expect(minor.guardianIds).not.toEqual([]);
        expect(guardianIds).toEqual(expect.arrayContaining(minor.guardianIds));
        const adult = members.find((member) => !isMinor(member, NOW));
        if (adult && members.length === 2 && kind.type !== 'team') {
          expect([...minor.coachIds, ...minor.guardianIds]).toContain(adult.id);
        }
      }
    }),
    { seed: 10, numRuns: 500 },
  );
});

test('unread messages are those from others after the read mark', () => {
  const recent = [
    { senderId: 'coach', sentAt: 40 },
    { senderId: 'me', sentAt: 30 },
    { senderId: null, sentAt: 20 },
    { senderId: 'coach', sentAt: 10 },
  ];
  expect([undefined, 10, 40].map((readUpTo) => unreadIn({ recent }, 'me', readUpTo))).toEqual([3, 2, 0]);
});

test.each(['zoe', ' O’NEILL  zoë ', "o'n"])('%j finds Zoë O’Neill', (typed) => {
  expect(searchPeople([{ name: 'Ida Berg' }, { name: 'Zoë O’Neill' }], typed)).toEqual([{ name: 'Zoë O’Neill' }]);
});
