export { AlertsScreen } from './AlertsScreen';
export { AthleteLoadScreen } from './AthleteLoadScreen';
export { LoadScreen } from './LoadScreen';
