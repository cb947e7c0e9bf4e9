import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  isRefusal,
  overlay,
  Refusal,
  type CollectionName,
  type Doc,
  type Lookup,
  type OutboxEntry,
} from '@fifthset/domain';
import { useServices } from '../context/services';
import { useWorkspace } from '../context/workspace';
import { documentsKey } from '../services/readCache';
import type { Loadable } from '../types/loadable';
import { useIsOnline } from './useIsOnline';

export interface ReadOptions {
  /** Stores the answer on the device, for a start with no signal. For small, bounded reads. */
  keep?: boolean;
  /** Shows the previous answer while a changed query loads. */
  holdPrevious?: boolean;
}

const OFFLINE = new Refusal('noConnection');

/** With nothing from the server, unsent writes are the answer if they are all of it, or all that can be had. */
function withUnsent<Name extends CollectionName>(
  name: Name,
  lookups: Lookup[],
  stored: Doc<Name>[][] | undefined,
  unsent: readonly OutboxEntry[],
  online: boolean,
): Doc<Name>[] | undefined {
  const records = lookups.flatMap((lookup, index) => overlay(name, lookup, stored?.[index] ?? [], unsent));
  if (stored || lookups.length === 0) return records;

  const complete =
    name === 'setLogs' || (lookups.every((lookup) => 'key' in lookup) && records.length === lookups.length);
  return records.length > 0 && (complete || !online) ? records : undefined;
}

/** Under every read in the app: listens to the server, feeds the cache, and lays unsent writes over it. */
export function useLookups<Name extends CollectionName>(
  name: Name,
  wanted: Lookup[] | null,
  { keep = false, holdPrevious = false }: ReadOptions = {},
): Loadable<Doc<Name>[]> {
  const { documents } = useServices();
  const queryClient = useQueryClient();
  const online = useIsOnline();
  const unsent = useStore(
    useWorkspace().stores.outbox,
    useShallow(({ entries }) =>
      entries.filter(({ collection }) => collection === (name === 'setLogs' ? 'sessions' : name)),
    ),
  );

  // Callers write their lookups inline, so they are compared by value.
  const signature = JSON.stringify(wanted);
  const lookups = useMemo(() => JSON.parse(signature) as Lookup[] | null, [signature]);
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState<{ signature: string; attempt: number; error: Error } | null>(null);

  const { data: stored } = useQuery<Doc<Name>[][]>({
    queryKey: documentsKey(name, lookups ?? []),
    queryFn: skipToken,
    placeholderData: holdPrevious ? keepPreviousData : undefined,
    ...(keep && { gcTime: Infinity }),
  });

  useEffect(() => {
    if (!lookups) return undefined;
    const queryKey = documentsKey(name, lookups);
    const answers: (Doc<Name>[] | null)[] = lookups.map(() => null);

    const stops = lookups.map((lookup, index) =>
      documents.watch(name, lookup, {
        onData(records) {
          answers[index] = records;
          if (!answers.every(Boolean)) return;
          queryClient.setQueryData(queryKey, [...answers]);
          setFailure(null);
        },
        onError(error) {
          answers[index] = null;
          // What a user may no longer read must not stay on the device either.
          if (isRefusal(error, 'notAllowed'))
            queryClient.getQueryCache().find({ queryKey })?.setState({ data: undefined });
          setFailure({ signature, attempt, error });
        },
      }),
    );
    return () => stops.forEach((stop) => stop());
  }, [documents, queryClient, name, lookups, signature, attempt]);

  const error = failure?.signature === signature && failure.attempt === attempt ? failure.error : null;
  const unreachable = !online && !stored;
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  return useMemo(() => {
    if (error || !lookups) return { data: undefined, error, retry };
    const data = withUnsent(name, lookups, stored, unsent, !unreachable);
    return { data, error: !data && unreachable ? OFFLINE : null, retry };
  }, [name, lookups, stored, unsent, unreachable, error, retry]);
}
