/** The newest `limit` of several lists that each hold their own newest `limit`. Past that, one could have a gap. */
export function mergeNewestFirst<T extends { createdAt: number }>(lists: readonly T[][], limit: number): T[] {
  return lists
    .flat()
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, limit);
}
