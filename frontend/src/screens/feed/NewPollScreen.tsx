import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDays, POLL_OPTIONS, pollDraftSchema, type Day, type PollDraft } from '@fifthset/domain';
import {
  Button,
  DateInput,
  Field,
  IconButton,
  Input,
  RowGroup,
  Screen,
  SubmitButton,
  SwitchRow,
} from '../../components/ui';
import { usePublish } from '../../hooks/feed/usePublish';
import { useTeamConversation } from '../../hooks/feed/useTeamConversation';
import { useAppForm } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';

function emptyDraft(today: Day): PollDraft {
  const options = Array.from({ length: POLL_OPTIONS.min }, () => ({ label: '' }));
  return { question: '', options, multi: false, closes: false, day: addDays(today, 1), time: '18:00' };
}

export function NewPollScreen({ navigation, route }: ScreenProps<'NewPoll'>): ReactNode {
  const { t } = useTranslation('feed');
  const { teamId } = route.params;
  const today = useToday();
  const team = useTeamConversation(teamId);
  const publish = usePublish(teamId);

  const form = useAppForm(pollDraftSchema, emptyDraft(today), async (draft) => {
    await publish.poll(draft);
    navigation.popTo('Feed', { teamId });
  });
  const { fields: options, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  const closes = useWatch({ control: form.control, name: 'closes' });
  useDiscardGuard(form);

  return (
    <Screen
      title={t('poll.new')}
      subtitle={team.data?.title}
      footer={<SubmitButton form={form} label={t('poll.publish')} />}
    >
      <Field form={form} name="question" as={Input} label={t('poll.question')} />
      {options.map(({ id }, index) => (
        <Field
          key={id}
          form={form}
          name={`options.${index}.label`}
          as={Input}
          label={t('poll.option', { number: index + 1 })}
          accessory={
            options.length > POLL_OPTIONS.min && (
              <IconButton
                icon="close"
                ink="secondary"
                label={t('poll.removeOption', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {options.length < POLL_OPTIONS.max && (
        <Button variant="secondary" icon="add" label={t('poll.addOption')} onPress={() => append({ label: '' })} />
      )}
      <RowGroup>
        <Field form={form} name="multi" as={SwitchRow} title={t('poll.multi')} />
        <Field form={form} name="closes" as={SwitchRow} title={t('poll.closes')} detail={t('poll.closesHelp')} />
      </RowGroup>
      {closes && (
        <>
          <Field form={form} name="day" as={DateInput} label={t('poll.day')} min={today} />
          <Field form={form} name="time" as={DateInput} mode="time" label={t('poll.time')} />
        </>
      )}
    </Screen>
  );
}
