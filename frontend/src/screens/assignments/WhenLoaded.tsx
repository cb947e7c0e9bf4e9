import type { ReactNode } from 'react';
import { RecordView, Screen } from '../../components/ui';
import type { Loadable } from '../../types/loadable';

interface Props<T> {
  /** Stands until the loaded screen brings its own. */
  title: string;
  query: Loadable<T | null>;
  children: (data: T) => ReactNode;
}

/** For a screen whose header and footer depend on what it reads. */
export function WhenLoaded<T>({ title, query, children }: Props<T>): ReactNode {
  if (query.data) return children(query.data);

  return (
    <Screen title={title}>
      <RecordView query={query}>{children}</RecordView>
    </Screen>
  );
}
