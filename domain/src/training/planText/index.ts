export * from './pastedPlan';
export type { LineFlag, LineMeaning, PlanReading, ReadItem, ReadLine } from './reading';
export * from './readPlanText';
export { replaceLines } from './rows';
export * from './writePlanText';
