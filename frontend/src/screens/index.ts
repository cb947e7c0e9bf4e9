// Every screen but Home, each as `<Route>Screen`. The navigator loads this module after Home is drawn.
export * from './account';
export * from './assignments';
export * from './chat';
export * from './events';
export * from './exercises';
export * from './feed';
export * from './guardians';
export * from './load';
export * from './plans';
export * from './planText';
export * from './progress';
export * from './sync';
export * from './tabata';
export * from './teams';
export * from './wellness';
export * from './workouts';
