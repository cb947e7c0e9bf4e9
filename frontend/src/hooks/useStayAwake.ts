import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as the component is mounted. */
export function useStayAwake(): void {
  // A browser may refuse the lock, as on a low battery, and releasing it would then throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
