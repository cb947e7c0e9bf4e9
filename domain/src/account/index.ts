export * from './age';
export * from './calls';
export * from './credentials';
export * from './permissions';
export * from './records';
