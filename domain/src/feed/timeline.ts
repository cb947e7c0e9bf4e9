interface Page<T> {
  /** Newest first. */
  items: readonly T[];
  /** False while the source has older items that are not loaded yet. */
  complete: boolean;
}

/** Pages from several sources as one, newest first. It ends where an item that is not loaded could come next. */
export function mergeNewestFirst<T extends { createdAt: number }>(pages: readonly Page<T>[]): T[] {
  const horizon = Math.max(...pages.map(({ items, complete }) => (complete ? 0 : (items.at(-1)?.createdAt ?? 0))));

  return pages
    .flatMap(({ items }) => items)
    .filter(({ createdAt }) => createdAt >= horizon)
    .sort((a, b) => b.createdAt - a.createdAt);
}
