import { addDays, checkInId, clamp, dayRange, newOwnedId, type PainEntry } from '@fifthset/domain';
import type { DemoClub, Member } from './club';

const CHECK_IN_DAYS = 12;

async function checkIn({ today, people }: DemoClub, athlete: Member): Promise<void> {
  // These two have today's prompt still waiting on Home.
  const last = [people.ana, people.mia].includes(athlete) ? addDays(today, -1) : today;
  const days = dayRange(addDays(today, -Math.min(CHECK_IN_DAYS, athlete.newDays ?? Infinity)), last);

  await Promise.all(
    days.map((date, index) => {
      const fatigue = (athlete.ratio ?? 1) > 1.3 && date > addDays(today, -4) ? 3 : 0;
      const rate = (usual: number, phase: number): number =>
        clamp(usual - fatigue + Math.round(1.3 * Math.sin(athlete.age + phase + index * 0.9)), 1, 10);
      const ratings = { recovery: rate(7, 0), performance: rate(7, 1), emotional: rate(8, 2), sleep: rate(7, 4) };
      return athlete.save({
        collection: 'wellness',
        record: { ...ratings, id: checkInId(athlete.id, date), athleteId: athlete.id, date, note: '' },
      });
    }),
  );
}

export async function seedWellness(club: DemoClub): Promise<void> {
  const { today, people, firstTeam, under18 } = club;
  for (const athlete of new Set([...firstTeam.athletes, ...under18.athletes])) await checkIn(club, athlete);

  const pains: [Member, number, Pick<PainEntry, 'region' | 'side' | 'intensity' | 'kind' | 'note'>][] = [
    [
      people.freya,
      1,
      { region: 'knee_left', side: 'front', intensity: 6, kind: 'sharp', note: 'Below the kneecap, on landing.' },
    ],
    [people.noor, 2, { region: 'shoulder_right', side: 'back', intensity: 4, kind: 'dull', note: 'After serving.' }],
    [people.ana, 16, { region: 'lower_back', side: 'back', intensity: 3, kind: 'stiffness', note: 'Long bus ride.' }],
  ];
  for (const [athlete, daysAgo, pain] of pains) {
    await athlete.save({
      collection: 'painEntries',
      record: { ...pain, id: newOwnedId(athlete.id), athleteId: athlete.id, date: addDays(today, -daysAgo) },
    });
  }
}
