import { historiesOfSession, sessionWrite, type Day, type SessionVersion } from '@fifthset/domain';
import { performed } from '../../emulator/sessions';

export function finished(id: string, date: Day, ...exercises: Parameters<typeof performed>) {
  const { record, sets } = sessionWrite({
    id,
    athleteId: 'ida',
    kind: 'workout',
    name: 'Legs',
    date,
    startedAt: Date.parse(date),
    durationMin: 40,
    rpe: 7,
    ...performed(...exercises),
  });
  const session = { ...record, updatedAt: 1, writeId: 'first' };
  const version: SessionVersion = { sessionId: id, updatedAt: 1, histories: historiesOfSession(session, sets) };
  return { session, sets, ...version };
}

export const times = <T>(count: number, set: T): T[] => Array.from({ length: count }, () => set);
