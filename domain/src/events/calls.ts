export type EventRefusal = never;

export const eventCalls = {};
