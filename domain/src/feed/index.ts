export * from './calls';
export * from './polls';
export * from './records';
export * from './timeline';
