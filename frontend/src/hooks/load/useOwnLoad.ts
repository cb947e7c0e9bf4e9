import type { AthleteLoad } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { useToday } from '../useNow';
import { useAthleteLoad } from './useAthleteLoad';

/** The signed-in user's load: kept on the device, with unsynced sessions, corrections and deletions already in it. */
export function useOwnLoad(): Loadable<AthleteLoad> {
  return useAthleteLoad(useSignedInUser().id, useToday());
}
