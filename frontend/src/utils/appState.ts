import { AppState } from 'react-native';

export function isAppInFront(): boolean {
  return AppState.currentState === 'active';
}

/** Calls `onChange` whenever the app goes to the background or comes back. Returns how to stop. */
export function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
