import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay, type TeamEvent } from '@fifthset/domain';
import { AttendanceRow } from '../../components/events/AttendanceRow';
import { Button, Notice, QueryList, Screen, SubmitButton, Text } from '../../components/ui';
import { useAttendanceForm } from '../../hooks/events/useAttendanceForm';
import { useRoster } from '../../hooks/events/useRoster';
import { allLoaded, mapLoadable } from '../../hooks/loadables';
import { useDocument } from '../../hooks/useDocuments';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { formatRelativeDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { WithEvent } from './WithEvent';

function AttendanceList({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('events');
  const today = useToday();
  const sheet = useDocument('attendanceSheets', event.id);
  const roster = mapLoadable(allLoaded({ sheet, athletes: useRoster(event) }), ({ athletes }) => athletes);
  const { form, markOf, mark } = useAttendanceForm(event, sheet.data);

  const early = today < event.date && today < localDay(event.start);
  const marks = roster.data?.map(({ id }) => markOf(id)) ?? [];
  const unmarked = marks.filter(({ attendance }) => attendance === 'unset');

  const header = early ? (
    <Notice tone="info" text={t('refusals.attendanceTooEarly')} />
  ) : (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={t(unmarked.length > 0 && unmarked.length < marks.length ? 'attendance.markRest' : 'attendance.markAll')}
      disabled={unmarked.length === 0}
      onPress={() => mark(...unmarked.map((one) => ({ ...one, attendance: 'present' as const })))}
    />
  );

  return (
    <Screen
      title={t('attendance.title')}
      subtitle={joinFacts(formatRelativeDay(event.date, today), event.title)}
      scroll={false}
      footer={marks.length > 0 && <SubmitButton form={form} size="large" label={t('attendance.save')} />}
    >
      <QueryList
        query={roster}
        skeleton={[48, 120, 120, 120]}
        header={
          marks.length > 0 && (
            <>
              {header}
              <Text variant="small" ink="secondary">
                {t('attendance.count', { marked: marks.length - unmarked.length, total: marks.length })}
              </Text>
            </>
          )
        }
        empty={{ icon: 'people-outline', ...t('noAthletes', { returnObjects: true }) }}
        renderItem={({ id, name, answer }) => (
          <AttendanceRow {...markOf(id)} event={event} name={name} answer={answer} early={early} onChange={mark} />
        )}
      />
    </Screen>
  );
}

export function AttendanceScreen({ route: { params } }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation('events');

  return (
    <WithEvent eventId={params.eventId} title={t('attendance.title')} forCoach>
      {(event) => <AttendanceList event={event} />}
    </WithEvent>
  );
}
