export { ActivityScreen } from './ActivityScreen';
export { ExportScreen } from './ExportScreen';
export { HistoryScreen } from './HistoryScreen';
export { ProgressScreen } from './ProgressScreen';
