import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@fifthset/domain';
import { useServices } from '../../context/services';
import type { Loadable } from '../../types/loadable';
import { useIsOnline } from '../useIsOnline';

/** The link is opened outside the app, which can only learn of it by asking: `awaited` keeps asking. */
export function useEmailVerified({ awaited = false } = {}): Loadable<boolean> {
  const { accounts } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['emailVerified', useIsOnline()],
    queryFn: accounts.isEmailVerified,
    refetchInterval: awaited && 2 * SECOND_MS,
  });
  return { data, error, retry: () => void refetch() };
}
