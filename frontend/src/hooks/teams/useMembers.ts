import { useMemo } from 'react';
import { compareNames, type Membership, type Query } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocumentUnion } from '../useDocuments';

/** The memberships of some teams by name, so someone in two of them appears twice. Only managers read pending ones. */
export function useMembers(
  teamIds: readonly string[],
  status: Membership['status'] = 'active',
): Loadable<Membership[]> {
  const queries = teamIds.map((teamId): Query<'memberships'> => ({
    where: [
      ['teamId', '==', teamId],
      ['status', '==', status],
    ],
  }));
  const members = useDocumentUnion('memberships', queries);

  return useMemo(
    () => mapLoadable(members, (found) => [...found].sort((a, b) => compareNames(a.userName, b.userName))),
    [members],
  );
}
