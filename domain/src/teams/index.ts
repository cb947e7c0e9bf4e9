export * from './access';
export * from './calls';
export * from './inviteCodes';
export * from './records';
export * from './roster';
export * from './tree';
