export * from './calls';
export * from './contacts';
export * from './participants';
export * from './records';
export * from './unread';
