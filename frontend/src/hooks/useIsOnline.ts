import { useStore } from 'zustand';
import { useWorkspace } from '../context/workspace';

export function useIsOnline(): boolean {
  return useStore(useWorkspace().stores.status, ({ online }) => online);
}
