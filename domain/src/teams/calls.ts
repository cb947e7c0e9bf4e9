export type TeamRefusal = never;

export const teamCalls = {};
