import { useMemo } from 'react';
import { overlay, type Session } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import { useLocalSessions } from '../sync/useLocalSessions';

/** The sessions from this device that an assignment's status may not reflect yet. */
export function useLatestSessions(): Session[] {
  const entries = useLocalSessions(useWorkspace().userId);
  return useMemo(() => overlay('sessions', { query: {} }, [], entries), [entries]);
}
