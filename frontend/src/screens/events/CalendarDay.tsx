import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@fifthset/domain';
import { ENTRY_LOOKS } from '../../components/events/entryLooks';
import { EventRow } from '../../components/events/EventRow';
import { IconTile, ListRow, RowGroup, Section, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarEntry } from '../../types/calendar';
import { formatDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';

interface Props {
  day: Day;
  today: Day;
  entries: readonly CalendarEntry[] | undefined;
}

export function CalendarDay({ day, today, entries }: Props): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useAppNavigation();

  function row(entry: CalendarEntry): ReactNode {
    const { id } = entry;
    if (entry.kind !== 'workout') {
      return <EventRow key={id} event={entry.event} onPress={() => navigation.navigate('Event', { eventId: id })} />;
    }

    const { workout, planName } = entry.assignment;
    return (
      <ListRow
        key={id}
        leading={<IconTile {...ENTRY_LOOKS.workout} />}
        title={workout.name}
        detail={joinFacts(t('kinds.workout'), planName !== workout.name && planName)}
        onPress={() => navigation.navigate('Assignment', { assignmentId: id })}
      />
    );
  }

  return (
    <Section title={joinFacts(day === today && t('common:days.today'), formatDay(day, 'long'))}>
      {entries ? <RowGroup>{entries.map(row)}</RowGroup> : <Text ink="secondary">{t('calendar.free')}</Text>}
    </Section>
  );
}
