import { useMemo } from 'react';
import { useStore } from 'zustand';
import { overlay, type Session } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';

/** The sessions from this device that an assignment's status may not reflect yet. */
export function useLatestSessions(): Session[] {
  const { justSynced, outbox } = useWorkspace().stores;
  const sent = useStore(justSynced, ({ entries }) => entries);
  const unsent = useStore(outbox, ({ entries }) => entries);

  return useMemo(
    () =>
      [...sent, ...unsent].reduce<Session[]>((known, entry) => overlay('sessions', { query: {} }, known, [entry]), []),
    [sent, unsent],
  );
}
