export * from './phases';
export * from './records';
export * from './run';
