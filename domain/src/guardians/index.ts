export * from './calls';
export * from './links';
export * from './records';
