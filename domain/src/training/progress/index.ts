export * from './bests';
export * from './histories';
export * from './metrics';
export * from './records';
export * from './suggestedMax';
