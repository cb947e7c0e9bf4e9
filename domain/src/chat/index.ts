export * from './calls';
export * from './participants';
export * from './records';
export * from './unread';
