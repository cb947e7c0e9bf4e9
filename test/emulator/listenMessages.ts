export interface ListenMessage {
  addTarget?: {
    targetId: number;
    query?: { structuredQuery: { from: [{ collectionId: string }] } };
  };
  removeTarget?: number;
}

/** The messages in the body of one post to Firestore's channel. */
export function messagesIn(body: string): ListenMessage[] {
  return [...new URLSearchParams(body)].flatMap(([key, value]) => (key.endsWith('__data__') ? JSON.parse(value) : []));
}
