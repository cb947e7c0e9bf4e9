import { useMemo } from 'react';
import { boardRows, MINUTE_MS, type BoardRow } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';
import { useNow } from '../useNow';

/** Every athlete whom the signed-in user coaches, across all teams, highest ratio first. */
export function useCoachBoard(): Loadable<BoardRow[]> {
  const { id } = useSignedInUser();
  const now = useNow(MINUTE_MS);
  // Asked even by someone who coaches no team: the empty answer is what clears a removed coach's device.
  const summaries = useDocuments('loadSummaries', { where: [['coachIds', 'array-contains', id]] }, { keep: true });

  return useMemo(() => mapLoadable(summaries, (all) => boardRows(all, now)), [summaries, now]);
}
