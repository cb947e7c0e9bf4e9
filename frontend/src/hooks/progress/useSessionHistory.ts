import type { Session } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import { usePagedDocuments, type Paged } from '../useDocuments';

const FIRST_PAGE = 15;

/** An athlete's workouts and activities, newest first. A user's own first page is kept on the device. */
export function useSessionHistory(athleteId: string): Paged<Session> {
  return usePagedDocuments(
    'sessions',
    { where: [['athleteId', '==', athleteId]], orderBy: ['startedAt', 'desc'], limit: FIRST_PAGE },
    { keep: athleteId === useSignedInUser().id },
  );
}
