export * from './comparison';
export * from './records';
export * from './sessionWrite';
