export * from './attendance';
export * from './calls';
export * from './participation';
export * from './records';
export * from './roles';
