import type { Membership, Query } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { useDocumentUnion } from '../useDocuments';

/** Some people's memberships of teams, without subgroups: the user's own, or those of a guardian's minors. */
export function useTeamsJoined(userIds: readonly string[], status: Membership['status']): Loadable<Membership[]> {
  const queries = userIds.map((id): Query<'memberships'> => ({
    where: [
      ['userId', '==', id],
      ['status', '==', status],
      ['parentTeamId', '==', null],
    ],
  }));
  return useDocumentUnion('memberships', queries, { keep: true });
}
