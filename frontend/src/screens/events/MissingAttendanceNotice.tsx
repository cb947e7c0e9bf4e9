import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useUnmarkedEvents } from '../../hooks/events/useUnmarkedEvents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDay } from '../../utils/dates';

/** Warns a coach that load is too low because attendance is missing, and leads to the latest such event. */
export function MissingAttendanceNotice({ teamId }: { teamId?: string }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const events = useUnmarkedEvents(teamId);
  const latest = events.at(-1);
  if (!latest) return null;

  return (
    <Notice
      tone="caution"
      text={t('missing.title', { count: events.length })}
      detail={t('missing.detail', { count: events.length, title: latest.title, day: formatDay(latest.date) })}
      action={{ label: t('missing.action'), onPress: () => navigation.navigate('Attendance', { eventId: latest.id }) }}
    />
  );
}
