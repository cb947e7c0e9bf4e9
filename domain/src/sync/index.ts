export * from './entries';
export * from './overlay';
export * from './stamps';
