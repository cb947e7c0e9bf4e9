export type GuardianRefusal = never;

export const guardianCalls = {};
