export * from './assignments';
export * from './exercises';
export * from './plans';
export * from './prescription';
export * from './progress';
export * from './sets';
export * from './targets';
export * from './workouts';
