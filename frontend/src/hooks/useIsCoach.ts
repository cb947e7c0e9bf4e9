import { useAccess, useSignedInUser } from '../context/user';

/** True for a coach, with a team or still without one, and for a player who also coaches. */
export function useIsCoach(): boolean {
  const { role } = useSignedInUser();
  return useAccess().coachTeamIds.length > 0 || role === 'coach';
}
