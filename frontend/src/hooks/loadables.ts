import type { Loadable } from '../types/loadable';

export function mapLoadable<T, Result>(
  { data, error, retry }: Loadable<T>,
  change: (data: T) => Result,
): Loadable<Result> {
  return { data: data === undefined ? undefined : change(data), error, retry };
}

/** Several reads as one, which is ready when they all are. */
export function allLoaded<Data extends object>(parts: { [Key in keyof Data]: Loadable<Data[Key]> }): Loadable<Data> {
  const entries = Object.entries<Loadable<unknown>>(parts);
  const ready = entries.every(([, part]) => part.data !== undefined);

  return {
    data: ready ? (Object.fromEntries(entries.map(([key, part]) => [key, part.data])) as Data) : undefined,
    error: entries.find(([, part]) => part.error)?.[1].error ?? null,
    retry: () => entries.forEach(([, part]) => part.error && part.retry()),
  };
}
