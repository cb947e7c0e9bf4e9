import type { ReactNode } from 'react';
import type { Loadable } from '../../types/loadable';
import { RecordView } from './QueryView';
import { Screen } from './Screen';

interface Props {
  title: string;
  query: Loadable<unknown>;
  skeleton?: readonly number[];
}

/** Stands in for a screen while the record that it needs is loading, gone or out of reach. */
export function PendingScreen({ title, query, skeleton }: Props): ReactNode {
  return (
    <Screen title={title}>
      <RecordView query={query} skeleton={skeleton}>
        {() => null}
      </RecordView>
    </Screen>
  );
}
