import { useIsFocused } from '@react-navigation/native';
import type { Outlook } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useCallQuery } from '../useCallQuery';

/** What is planned for an athlete in every team. It is not live, so each return to the screen asks again. */
export function usePlannedLoad(athleteId: string): Loadable<Outlook['planned']> {
  const outlooks = useCallQuery('forecastLoad', useIsFocused() ? { athleteIds: [athleteId] } : null, {
    holdPrevious: true,
  });
  return mapLoadable(outlooks, (all) => all.find(({ summary }) => summary.id === athleteId)?.planned ?? []);
}
