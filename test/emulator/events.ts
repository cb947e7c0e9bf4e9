import { randomId, type Attendance, type EventDetails } from '@fifthset/domain';
import type { Person } from './localServer';

type Wanted = Partial<EventDetails> & Pick<EventDetails, 'date'>;

/** Unless told otherwise, a training of 90 minutes at intensity 6 from 18:00 UTC. */
export function eventDetails(wanted: Wanted): EventDetails {
  return {
    type: 'training',
    title: 'Practice',
    time: '18:00',
    timeZone: 'UTC',
    durationMin: 90,
    location: '',
    plannedIntensity: 6,
    teamIds: [],
    inviteeIds: [],
    ...wanted,
  };
}

/** Returns the id of the event, or of the first of a weekly repeat. */
export async function createEvent(coach: Person, wanted: Wanted, weeks = 1): Promise<string> {
  return (await coach.call('createEvent', { requestId: randomId(), details: eventDetails(wanted), weeks })).eventId;
}

export function markAll(coach: Person, eventId: string, athletes: Person[], attendance: Attendance = 'present') {
  return coach.call('markAttendance', {
    eventId,
    marks: athletes.map(({ id }) => ({ userId: id, attendance, minutes: null })),
  });
}
