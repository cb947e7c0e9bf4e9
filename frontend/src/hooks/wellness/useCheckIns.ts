import { addDays, checkInId, localDay, type CheckIn, type CheckInAnswers, type Day } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { useToday } from '../useNow';

const TREND_DAYS = 28;

/** Asks for the latest check-ins and not for today's, so that the kept answer still serves tomorrow with no signal. */
export function useTodaysCheckIn(): Loadable<CheckIn | null> {
  const { userId } = useWorkspace();
  const today = useToday();
  const latest = useDocuments(
    'wellness',
    // After a flight west, the latest may be tomorrow's.
    { where: [['athleteId', '==', userId]], orderBy: ['date', 'desc'], limit: 2 },
    { keep: true },
  );
  return mapLoadable(latest, (found) => found.find(({ date }) => date === today) ?? null);
}

/** The day is taken at the moment of saving, so a form left open past midnight can't change yesterday's entry. */
export function useSaveCheckIn(): (answers: CheckInAnswers) => Promise<void> {
  const { userId, sync } = useWorkspace();

  return (answers) => {
    const date = localDay(Date.now());
    return sync.save({
      collection: 'wellness',
      record: { ...answers, id: checkInId(userId, date), athleteId: userId, date },
    });
  };
}

/** The last four weeks, latest first. */
export function useRecentCheckIns(athleteId: string, today: Day): Loadable<CheckIn[]> {
  return useDocuments('wellness', {
    where: [
      ['athleteId', '==', athleteId],
      ['date', '>', addDays(today, -TREND_DAYS)],
    ],
    orderBy: ['date', 'desc'],
  });
}
