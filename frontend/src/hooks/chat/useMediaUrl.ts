import { useQuery } from '@tanstack/react-query';
import { Refusal } from '@fifthset/domain';
import { useServices } from '../../context/services';
import type { Loadable } from '../../types/loadable';

/** Where a photo or recording can be fetched. One that is still on its way is opened from this device. */
export function useMediaUrl(mediaKey: string, localUri?: string): Loadable<string> {
  const { media } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['mediaUrl', mediaKey],
    queryFn: () => media?.getUrl(mediaKey) ?? Promise.reject(new Refusal('notFound')),
    enabled: !localUri,
  });

  return { data: localUri ?? data, error, retry: () => void refetch() };
}
