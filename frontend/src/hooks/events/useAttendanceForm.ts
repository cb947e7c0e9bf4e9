import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { markSchemaFor, type AttendanceMark, type AttendanceSheet, type TeamEvent } from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import type { AppForm } from '../../types/form';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';

interface AttendanceForm {
  form: AppForm<{ marks: AttendanceMark[] }>;
  markOf: (userId: string) => AttendanceMark;
  mark: (...marks: AttendanceMark[]) => void;
}

/** Holds only this coach's changes, so that saving never undoes what a colleague marked meanwhile. */
export function useAttendanceForm(event: TeamEvent, sheet: AttendanceSheet | null | undefined): AttendanceForm {
  const { t } = useTranslation('events');
  const { call } = useServices();
  const { toast } = useFeedback();
  const navigation = useAppNavigation();

  const form = useAppForm(z.object({ marks: z.array(markSchemaFor(event)) }), { marks: [] }, async ({ marks }) => {
    await call('markAttendance', { eventId: event.id, marks });
    toast(t('attendance.saved'));
    navigation.goBack();
  });
  useDiscardGuard(form);

  const { control, getValues, setValue } = form;
  const changes = new Map(useWatch({ control, name: 'marks' }).map((change) => [change.userId, change]));

  return {
    form,
    markOf: (userId) =>
      changes.get(userId) ?? {
        userId,
        attendance: sheet?.marks[userId] ?? 'unset',
        minutes: sheet?.minutes[userId] ?? null,
      },
    mark: useCallback(
      (...marks) => {
        const latest = new Map([...getValues('marks'), ...marks].map((change) => [change.userId, change]));
        setValue('marks', [...latest.values()], { shouldDirty: true, shouldValidate: true });
      },
      [getValues, setValue],
    ),
  };
}
