export type ChatRefusal = never;

export const chatCalls = {};
