import { useTranslation } from 'react-i18next';
import {
  activitySchema,
  activityStart,
  newOwnedId,
  sessionWrite,
  type ActivityDetails,
  type Session,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useWorkspace } from '../../context/workspace';
import type { AppForm } from '../../types/form';
import { haptics } from '../../utils/haptics';
import { formatNumber } from '../../utils/numbers';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useToday } from '../useNow';

/** Adds an outside activity, or corrects `saved`. Like a workout, it needs no signal. */
export function useActivityForm(saved: Session | null): AppForm<ActivityDetails> {
  const { t } = useTranslation('progress');
  const { userId, sync } = useWorkspace();
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  const today = useToday();
  const { name = '', date = today, durationMin, rpe, note = '' } = saved ?? {};

  const form = useAppForm(
    activitySchema(today),
    { name, date, durationMin, rpe: rpe ?? undefined, note },
    async (details) => {
      const write = sessionWrite({
        ...details,
        id: saved?.id ?? newOwnedId(userId),
        athleteId: userId,
        kind: 'activity',
        startedAt: saved?.date === details.date ? saved.startedAt : activityStart(details, Date.now()),
      });
      await sync.save(write);
      haptics.success();
      toast(t('activity.saved', { load: formatNumber(write.record.load) }));
      navigation.goBack();
    },
  );
  useDiscardGuard(form);

  return form;
}
