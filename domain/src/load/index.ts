export * from './calls';
export * from './records';
export * from './sessionLoad';
