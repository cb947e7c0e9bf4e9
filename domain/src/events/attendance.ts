import type { Membership } from '../teams/records';
import type { AttendanceMark } from './calls';
import { attended } from './participation';
import type { Attendance, AttendanceSheet, TeamEvent } from './records';
import { invitedAmong } from './roles';

type Entries = Pick<AttendanceSheet, 'marks' | 'minutes'>;

/** A sheet's entries after `changes`. Someone who is unset leaves no trace on it. */
export function withMarks(sheet: Entries | null, changes: readonly AttendanceMark[]): Entries {
  const entries = { marks: { ...sheet?.marks }, minutes: { ...sheet?.minutes } };

  for (const { userId, attendance, minutes } of changes) {
    if (attendance === 'unset') delete entries.marks[userId];
    else entries.marks[userId] = attendance;

    if (minutes === null) delete entries.minutes[userId];
    else entries.minutes[userId] = minutes;
  }
  return entries;
}

/** `members` are the active ones of the event's host teams. */
export function attendanceSheetOf(event: TeamEvent, entries: Entries, members: readonly Membership[]): AttendanceSheet {
  const { id, hostTeamIds: teamIds, date, cancelled } = event;
  const unmarked = invitedAmong(event, members).filter(({ userId }) => !entries.marks[userId]);
  const completeTeamIds = teamIds.filter((teamId) => unmarked.every((member) => member.teamId !== teamId));
  return { id, teamIds, date, cancelled, ...entries, completeTeamIds };
}

/** Whether an athlete of one of these teams still lacks a mark. */
export function lacksMarks(event: TeamEvent, sheet: AttendanceSheet | undefined, teamIds: readonly string[]): boolean {
  return event.hostTeamIds.some((teamId) => teamIds.includes(teamId) && !sheet?.completeTeamIds.includes(teamId));
}

export interface AttendanceTally extends Record<Exclude<Attendance, 'unset'>, number> {
  /** Present or late, of all marks, from 0 to 1. Null when there are none. */
  share: number | null;
}

/** The marks of some athletes over many events, leaving out cancelled ones. */
export function tallyAttendance(sheets: readonly AttendanceSheet[], athleteIds: readonly string[]): AttendanceTally {
  const marks = sheets
    .filter(({ cancelled }) => !cancelled)
    .flatMap((sheet) => athleteIds.map((athleteId) => sheet.marks[athleteId] ?? 'unset'))
    .filter((mark) => mark !== 'unset');
  const count = (wanted: Attendance): number => marks.filter((mark) => mark === wanted).length;

  return {
    present: count('present'),
    late: count('late'),
    excused: count('excused'),
    absent: count('absent'),
    share: marks.length > 0 ? marks.filter(attended).length / marks.length : null,
  };
}
