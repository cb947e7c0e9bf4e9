import { useEffect, useEffectEvent } from 'react';
import { isRefusal } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { isAppInFront, watchAppState } from '../../utils/appState';
import { deviceTimeZone } from '../../utils/dates';
import { describeError } from '../../utils/errors';
import { useIsOnline } from '../useIsOnline';

/**
 * Stores the zone of the device in use, which is where the server counts the user's days.
 *
 * A change of the stored zone does not set it off, or two devices in different zones would undo each other for ever.
 */
export function useDeviceTimeZone(): void {
  const { documents } = useServices();
  const { toast } = useFeedback();
  const user = useSignedInUser();
  const online = useIsOnline();

  const follow = useEffectEvent(() => {
    const timeZone = deviceTimeZone();
    if (timeZone === user.timeZone) return;
    documents.patch('users', user.id, { timeZone }).catch((error) => {
      if (!isRefusal(error, 'noConnection')) toast(describeError(error));
    });
  });

  useEffect(() => {
    if (!online) return undefined;
    follow();
    return watchAppState(() => isAppInFront() && follow());
  }, [online]);
}
