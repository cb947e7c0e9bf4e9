export * from './attendance';
export * from './calendar';
export * from './calls';
export * from './participation';
export * from './records';
export * from './roles';
