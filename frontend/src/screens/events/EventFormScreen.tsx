import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { eventSchema, type Day, type TeamEvent } from '@fifthset/domain';
import { RepeatInput } from '../../components/events/RepeatInput';
import {
  Chips,
  DateInput,
  EffortInput,
  Field,
  Input,
  MultiChips,
  NumberInput,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SubmitButton,
  SwitchRow,
} from '../../components/ui';
import { useAccess } from '../../context/user';
import { useEventForm } from '../../hooks/events/useEventForm';
import { useTeams } from '../../hooks/teams/useTeams';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { deviceTimeZone } from '../../utils/dates';
import { InviteesInput } from './InviteesInput';
import { NoTeamScreen } from './NoTeamScreen';
import { WithEvent } from './WithEvent';

function EventForm({ saved, date }: { saved: TeamEvent | null; date: Day }): ReactNode {
  const { t } = useTranslation('events');
  const form = useEventForm(saved, date);
  const teams = useTeams(useAccess().coachTeamIds);
  const types = eventSchema.shape.type.options.map((value) => ({ value, label: t(`kinds.${value}`) }));
  const otherZone = saved?.timeZone === deviceTimeZone() ? undefined : saved?.timeZone;

  return (
    <Screen
      title={t(saved ? 'form.edit' : 'form.new')}
      footer={<SubmitButton form={form} size="large" label={t(saved ? 'form.save' : 'form.create')} />}
    >
      <Field form={form} name="details.type" as={Chips} label={t('form.type')} options={types} />
      <Field form={form} name="details.title" as={Input} label={t('form.title')} />
      <Field form={form} name="details.date" as={DateInput} label={t('form.date')} />
      <Row top gap="md">
        <Field
          form={form}
          name="details.time"
          as={DateInput}
          mode="time"
          label={t('form.time')}
          hint={otherZone}
          grow
        />
        <Field form={form} name="details.durationMin" as={NumberInput} label={t('event.minutes')} grow />
      </Row>
      <Field form={form} name="details.location" as={Input} label={t('form.location')} />
      <QueryView query={teams} skeleton={[66]} compact>
        {(found) => (
          <Field
            form={form}
            name="details.teamIds"
            as={MultiChips}
            label={t('form.teams')}
            options={found.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </QueryView>
      <Field form={form} name="details.inviteeIds" as={InviteesInput} />
      <Field
        form={form}
        name="details.plannedIntensity"
        as={EffortInput}
        label={t('form.intensity')}
        hint={t('form.intensityHint')}
      />
      {!saved && <Field form={form} name="weeks" as={RepeatInput} />}
      {!!saved?.seriesId && (
        <RowGroup>
          <Field
            form={form}
            name="following"
            as={SwitchRow}
            title={t('form.following')}
            detail={t('form.followingHint')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation('events');
  const today = useToday();
  if (useAccess().coachTeamIds.length === 0) return <NoTeamScreen title={t('event.title')} />;
  if (!params?.eventId) return <EventForm saved={null} date={params?.date ?? today} />;

  return (
    <WithEvent eventId={params.eventId} title={t('form.edit')} forCoach>
      {(event) => <EventForm saved={event} date={event.date} />}
    </WithEvent>
  );
}
