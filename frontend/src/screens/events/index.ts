export { AttendanceScreen } from './AttendanceScreen';
export { AttendanceStatsScreen } from './AttendanceStatsScreen';
export { CalendarScreen } from './CalendarScreen';
export { EventFormScreen } from './EventFormScreen';
export { EventScreen } from './EventScreen';
