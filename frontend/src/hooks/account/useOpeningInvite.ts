import { useLinkingURL } from 'expo-linking';

/** The kind of invite link, if any, that brought someone to Welcome or first run. */
export function useOpeningInvite(): 'team' | 'guardian' | null {
  const url = useLinkingURL() ?? '';
  if (/\/join\/\w/.test(url)) return 'team';
  return /\/guardian\/?([?#]|$)/.test(url) ? 'guardian' : null;
}
