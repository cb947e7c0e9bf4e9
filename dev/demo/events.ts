import { addDays, type AttendanceMark, type EventDetails, type TeamEvent } from '@fifthset/domain';
import { createEvent } from '../../test/emulator/events';
import { HISTORY_WEEKS, wasTraining, type DemoClub, type Squad } from './club';

const WEEKS_AHEAD = 4;

async function takeAttendance(
  { today }: DemoClub,
  { coach, athletes }: Squad,
  event: TeamEvent,
  turn: number,
): Promise<void> {
  const marks = athletes.map((athlete): AttendanceMark => {
    const userId = athlete.id;
    if (!wasTraining(athlete, event.date, today)) return { userId, attendance: 'excused', minutes: null };
    const late = (athlete.age + turn) % 11 === 0;
    return { userId, attendance: late ? 'late' : 'present', minutes: late ? event.durationMin - 20 : null };
  });
  await coach.call('markAttendance', { eventId: event.id, marks });

  // Those who gave no rating count with the planned intensity, as an estimate.
  const raters = athletes.filter((athlete) => wasTraining(athlete, event.date, today) && (athlete.age + turn) % 4 > 0);
  await Promise.all(
    raters.map(({ call, age }) =>
      call('rateEvent', { eventId: event.id, rpe: event.plannedIntensity + ((age + turn) % 3) - 1 }),
    ),
  );
}

async function seedSeason(
  club: DemoClub,
  squad: Squad,
  weekly: (Partial<EventDetails> & { afterDays: number })[],
): Promise<void> {
  const { server, today, timeZone } = club;
  for (const { afterDays, ...details } of weekly) {
    const date = addDays(today, afterDays - 7 * HISTORY_WEEKS);
    await createEvent(squad.coach, { ...details, date, timeZone, teamIds: [squad.id] }, HISTORY_WEEKS + WEEKS_AHEAD);
  }

  const events = await server.db.list('events', {
    where: [['teamIds', 'array-contains', squad.id]],
    orderBy: ['date', 'asc'],
  });
  await Promise.all(
    events.filter(({ date }) => date < today).map((event, turn) => takeAttendance(club, squad, event, turn)),
  );

  const comingWeek = events.filter(({ date }) => date >= today && date < addDays(today, 7));
  await server.db.writeEach(comingWeek, (writer, { id: eventId }) => {
    for (const { id: userId, awayDays } of squad.athletes.slice(1)) {
      writer.set('rsvps', [eventId, userId], { eventId, userId, answer: awayDays ? 'maybe' : 'yes' });
    }
  });
}

export async function seedEvents(club: DemoClub): Promise<void> {
  await seedSeason(club, club.firstTeam, [
    { afterDays: 0, title: 'Team practice', time: '19:00', location: 'Harbour Hall, court 1', plannedIntensity: 5 },
    {
      afterDays: 2,
      title: 'League match',
      type: 'game',
      time: '17:00',
      durationMin: 105,
      location: 'Harbour Hall',
      plannedIntensity: 7,
    },
  ]);
  await seedSeason(club, club.under18, [
    { afterDays: 5, title: 'Under 18 practice', time: '17:30', location: 'School gym', plannedIntensity: 5 },
  ]);
}
