import { addDays, eventEnd, lacksMarks, MINUTE_MS, runsEvent, type TeamEvent } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import { useDocument } from '../useDocuments';
import { useNow, useToday } from '../useNow';
import { useAttendanceSheets } from './useAttendanceSheets';
import { useEvents } from './useEvents';

/** With today, the four weeks that the ratio looks at. */
const DAYS_BACK = 27;

/** A coach's past events with an unmarked athlete, oldest first: of one team and its subgroups, or of all. */
export function useUnmarkedEvents(teamId?: string): TeamEvent[] {
  const access = useAccess();
  const now = useNow(MINUTE_MS);
  const today = useToday();
  const from = addDays(today, -DAYS_BACK);
  const subgroupIds = useDocument('teams', teamId ?? null).data?.subgroupIds ?? [];
  const events = useEvents(from, today).data;
  const sheets = useAttendanceSheets(access.coachTeamIds, from, today).data;
  if (!events || !sheets) return [];

  const teamIds = teamId ? [teamId, ...subgroupIds] : access.coachTeamIds;
  const sheetsById = new Map(sheets.map((sheet) => [sheet.id, sheet]));

  return events
    .filter((event) => !event.cancelled && eventEnd(event) <= now && runsEvent(event, access))
    .filter((event) => lacksMarks(event, sheetsById.get(event.id), teamIds));
}
