export type FeedRefusal = never;

export const feedCalls = {};
