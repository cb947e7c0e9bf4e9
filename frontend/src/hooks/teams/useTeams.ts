import { useMemo } from 'react';
import { inTreeOrder, type Team } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocumentsByKey } from '../useDocuments';

/** Teams by name, each followed by its subgroups. */
export function useTeams(teamIds: readonly string[]): Loadable<Team[]> {
  const teams = useDocumentsByKey('teams', teamIds, { keep: true });
  return useMemo(() => mapLoadable(teams, inTreeOrder), [teams]);
}
