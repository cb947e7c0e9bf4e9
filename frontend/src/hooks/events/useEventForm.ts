import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { eventDetailsSchema, eventWeeksSchema, singleInvitees, type Day, type TeamEvent } from '@fifthset/domain';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import type { AppForm } from '../../types/form';
import { deviceTimeZone } from '../../utils/dates';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useRequestId } from '../useRequestId';

const schema = z.object({ details: eventDetailsSchema, weeks: eventWeeksSchema, following: z.boolean() });

/** Creates an event on `date`, or edits `saved`. */
export function useEventForm(saved: TeamEvent | null, date: Day): AppForm<z.infer<typeof schema>> {
  const { call } = useServices();
  const { coachTeamIds } = useAccess();
  const navigation = useAppNavigation();
  const requestId = useRequestId();

  const initial = saved
    ? { ...saved, inviteeIds: singleInvitees(saved) }
    : {
        type: 'training' as const,
        title: '',
        date,
        time: '18:00',
        timeZone: deviceTimeZone(),
        durationMin: 90,
        location: '',
        teamIds: coachTeamIds.length === 1 ? coachTeamIds : [],
        inviteeIds: [],
      };

  const form = useAppForm(
    schema,
    { details: initial, weeks: 1, following: false },
    async ({ details, weeks, following }) => {
      if (saved) {
        await call('editEvent', { eventId: saved.id, details, following });
        navigation.goBack();
      } else {
        navigation.replace('Event', await call('createEvent', { requestId, details, weeks }));
      }
    },
  );
  useDiscardGuard(form);

  // That nobody is invited is said under the teams, and picking a single athlete mends it too.
  const { control, clearErrors } = form;
  const hasInvitees = useWatch({ control, name: 'details.inviteeIds' }).length > 0;
  useEffect(() => {
    if (hasInvitees) clearErrors('details.teamIds');
  }, [hasInvitees, clearErrors]);

  return form;
}
