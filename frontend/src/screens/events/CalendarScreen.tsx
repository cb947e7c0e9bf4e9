import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CALENDAR_VIEWS, calendarPage, turnPage, type CalendarView } from '@fifthset/domain';
import { MonthGrid } from '../../components/events/MonthGrid';
import { Button, IconButton, Pager, QueryView, Screen, Segmented, Stack } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useCalendarEntries } from '../../hooks/events/useCalendarEntries';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/dates';
import { CalendarDay } from './CalendarDay';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const coaches = useAccess().coachTeamIds.length > 0;
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  const [selected, setSelected] = useState(today);
  const { from, to, days } = calendarPage(view, selected);
  const entries = useCalendarEntries(from, to);

  return (
    <Screen
      title={t('calendar.title')}
      actions={
        <>
          {selected !== today && (
            <Button variant="quiet" size="small" label={t('common:days.today')} onPress={() => setSelected(today)} />
          )}
          {coaches && (
            <IconButton
              icon="stats-chart-outline"
              label={t('stats.title')}
              onPress={() => navigation.navigate('AttendanceStats')}
            />
          )}
        </>
      }
      add={coaches && { label: t('form.new'), onPress: () => navigation.navigate('EventForm', { date: selected }) }}
    >
      <Stack gap="sm">
        <Segmented
          options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.${value}.name`) }))}
          value={view}
          onChange={setView}
        />
        <Pager
          heading
          title={
            view === 'month'
              ? formatDay(selected, 'month')
              : t('calendar.span', { from: formatDay(from, 'dayMonth'), to: formatDay(to, 'dayMonth') })
          }
          previous={{ label: t(`calendar.${view}.previous`), onPress: () => setSelected(turnPage(view, selected, -1)) }}
          next={{ label: t(`calendar.${view}.next`), onPress: () => setSelected(turnPage(view, selected, 1)) }}
        />
        {view === 'month' && (
          <MonthGrid days={days} entries={entries.data} today={today} selected={selected} onSelect={setSelected} />
        )}
      </Stack>
      <QueryView query={entries} skeleton={[64, 64]} compact>
        {(byDay) =>
          (view === 'month' ? [selected] : days).map((day) => (
            <CalendarDay key={day} day={day} today={today} entries={byDay.get(day)} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
