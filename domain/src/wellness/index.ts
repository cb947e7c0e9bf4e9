export * from './checkIns';
export * from './pain';
export * from './records';
