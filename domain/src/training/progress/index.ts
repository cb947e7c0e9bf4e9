export * from './activity';
export * from './bests';
export * from './histories';
export * from './metrics';
export * from './periods';
export * from './records';
export * from './suggestedMax';
