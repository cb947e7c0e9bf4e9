import type { ReactNode } from 'react';
import { useAccess, useSignedInUser } from '../../context/user';
import { CoachBoard } from './CoachBoard';
import { OwnLoad } from './OwnLoad';

export function LoadScreen(): ReactNode {
  const { role } = useSignedInUser();
  const { coachTeamIds } = useAccess();
  return role === 'coach' || coachTeamIds.length > 0 ? <CoachBoard /> : <OwnLoad />;
}
