import { useMemo } from 'react';
import type { BoardRow, RiskNotice } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import { allLoaded, mapLoadable } from '../loadables';
import { usePagedDocuments, type Paged } from '../useDocuments';
import { useCoachBoard } from './useCoachBoard';

/** The coach's notices, newest first, each with its athlete as she stands now. */
export function useAlerts(): Paged<RiskNotice & { athlete: BoardRow }> {
  const user = useSignedInUser();
  const board = useCoachBoard();
  const notices = usePagedDocuments('inbox', { parentId: user.id, orderBy: ['createdAt', 'desc'], limit: 30 });

  return useMemo(() => {
    const alerts = mapLoadable(allLoaded({ board, notices }), (read) => {
      const athletes = new Map(read.board.map((row) => [row.id, row]));
      return read.notices.flatMap((notice) => {
        const athlete = athletes.get(notice.athleteId);
        return athlete ? [{ ...notice, athlete }] : [];
      });
    });
    return { ...alerts, loadMore: notices.loadMore };
  }, [board, notices]);
}
