import { useEffect } from 'react';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { describeError } from '../../utils/errors';

/** Lets the Notifier, where there is one, reach this device for the signed-in user. */
export function useDeviceRegistration(): void {
  const { notifier } = useServices();
  const { toast } = useFeedback();

  useEffect(() => {
    notifier?.register().catch((error) => toast(describeError(error)));
  }, [notifier, toast]);
}
