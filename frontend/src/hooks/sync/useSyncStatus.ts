import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxEntry, SyncedName } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { DeviceStatus } from '../../store';

export function useSyncStatus(): DeviceStatus & { entries: readonly OutboxEntry[] } {
  const { outbox, status } = useWorkspace().stores;
  // Every save reports its result, and most reports change nothing.
  const whenChanged = useShallow((state: DeviceStatus) => state);
  return { ...useStore(status, whenChanged), ...useStore(outbox) };
}

/** Whether the server has this device's latest version of one record. */
export function useSyncState(collection: SyncedName, id: string): 'synced' | 'waiting' | 'refused' {
  return useStore(useWorkspace().stores.outbox, ({ entries }) => {
    const entry = entries.find((candidate) => candidate.collection === collection && candidate.id === id);
    if (!entry) return 'synced';
    return entry.refused ? 'refused' : 'waiting';
  });
}
