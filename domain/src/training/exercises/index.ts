export * from './builtIn';
export * from './library';
export * from './records';
export * from './search';
