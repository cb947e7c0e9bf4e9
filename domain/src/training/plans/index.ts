export * from './defaults';
export * from './duration';
export * from './records';
export { supersetLabels } from './supersets';
export * from './targetsDraft';
export * from './workoutFor';
