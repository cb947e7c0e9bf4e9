import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lacksMarks, tallyAttendance, type TeamEvent } from '@fifthset/domain';
import { TallyCard } from '../../components/events/TallyCard';
import { IconTile, ListRow, QueryView, RowGroup, Section, Text } from '../../components/ui';
import { useRoster } from '../../hooks/events/useRoster';
import { useDocument } from '../../hooks/useDocuments';

const ANSWERS = [
  { answer: 'yes', name: 'checkmark', tone: 'good' },
  { answer: 'maybe', name: 'help', tone: 'caution' },
  { answer: 'no', name: 'close', tone: 'danger' },
  { answer: 'none', name: 'hourglass-outline', tone: 'neutral' },
] as const;

/** Who is coming. */
export function EventAnswers({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('events');

  return (
    <Section title={t('event.answers')}>
      <QueryView query={useRoster(event)} skeleton={[228]} compact>
        {(athletes) => (
          <RowGroup>
            {ANSWERS.map(({ answer, ...look }) => {
              const names = athletes.filter((athlete) => athlete.answer === answer).map(({ name }) => name);
              return (
                <ListRow
                  key={answer}
                  leading={<IconTile {...look} />}
                  title={t(`answers.${answer}`)}
                  detail={names.join(', ')}
                  trailing={<Text variant="heading">{names.length}</Text>}
                />
              );
            })}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}

/** Who came, for a coach. Nothing until someone is marked. */
export function EventTally({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('events');
  const sheet = useDocument('attendanceSheets', event.id).data;
  const markedIds = Object.keys(sheet?.marks ?? {});
  if (!sheet || markedIds.length === 0) return null;

  const name = t(lacksMarks(event, sheet, event.hostTeamIds) ? 'attendance.soFar' : 'attendance.title');
  return <TallyCard name={name} tally={tallyAttendance([sheet], markedIds)} />;
}
