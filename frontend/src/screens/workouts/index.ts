export { EditSessionScreen } from './EditSessionScreen';
export { FinishWorkoutScreen } from './FinishWorkoutScreen';
export { LiveWorkoutScreen } from './LiveWorkoutScreen';
export { SummaryScreen } from './SummaryScreen';
