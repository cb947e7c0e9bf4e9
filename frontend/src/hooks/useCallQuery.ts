import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CallInput, CallName, CallOutput } from '@fifthset/domain';
import { useServices } from '../context/services';
import type { Loadable } from '../types/loadable';
import { useIsOnline } from './useIsOnline';
import type { ReadOptions } from './useLookups';

/** The answer to a call that only reads. It is asked again when the connection returns. Null input stays loading. */
export function useCallQuery<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
  { holdPrevious }: Pick<ReadOptions, 'holdPrevious'> = {},
): Loadable<CallOutput<Name>> {
  const { call } = useServices();
  const { data, error, refetch } = useQuery<{ answer: CallOutput<Name> }>({
    queryKey: ['call', name, input, useIsOnline()],
    queryFn: input === null ? skipToken : async () => ({ answer: await call(name, input) }),
    placeholderData: holdPrevious ? keepPreviousData : undefined,
    gcTime: 0,
  });

  return useMemo(() => ({ data: data?.answer, error, retry: () => void refetch() }), [data, error, refetch]);
}
