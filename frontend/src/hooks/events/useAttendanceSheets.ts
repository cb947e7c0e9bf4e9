import type { AttendanceSheet, Day } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { useDocumentUnion } from '../useDocuments';

/** The sheets of teams that the user coaches. */
export function useAttendanceSheets(teamIds: readonly string[], from: Day, to: Day): Loadable<AttendanceSheet[]> {
  return useDocumentUnion(
    'attendanceSheets',
    teamIds.map((teamId) => ({
      where: [
        ['teamIds', 'array-contains', teamId],
        ['date', '>=', from],
        ['date', '<=', to],
      ],
    })),
  );
}
