export * from './adjustments';
export * from './alignment';
export * from './batch';
export * from './calls';
export * from './records';
export * from './schedule';
export * from './standing';
