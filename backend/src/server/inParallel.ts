import pLimit from 'p-limit';

const AT_ONCE = 16;

/** `Promise.all` over a list of any length, without opening a request for every item at once. */
export function inParallel<T, Result>(
  items: readonly T[],
  work: (item: T) => Promise<Result>,
  atOnce = AT_ONCE,
): Promise<Result[]> {
  const limit = pLimit(atOnce);
  return Promise.all(items.map((item) => limit(() => work(item))));
}
