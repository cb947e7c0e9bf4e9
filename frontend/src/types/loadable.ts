/** Something read from the server. With no `data` it is loading, or has failed if `error` is set. */
export interface Loadable<T> {
  data: T | undefined;
  error: Error | null;
  retry: () => void;
}
