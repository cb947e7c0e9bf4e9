import { useStore } from 'zustand';
import type { OpenWorkout } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';

/** The workout that is under way on this device, if any. */
export function useOpenWorkout(): OpenWorkout | null {
  return useStore(useWorkspace().stores.liveWorkout, ({ open }) => open);
}
