export { AssignmentScreen } from './AssignmentScreen';
export { AssignScreen } from './AssignScreen';
export { ReviewScreen } from './ReviewScreen';
export { ScheduleScreen } from './ScheduleScreen';
export { WorkingMaxesScreen } from './WorkingMaxesScreen';
