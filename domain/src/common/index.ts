export * from './days';
export * as field from './fields';
export * from './ids';
export * from './lists';
export * from './names';
export * from './numbers';
