import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '@fifthset/domain';
import {
  Chips,
  DateInput,
  EffortInput,
  Field,
  Input,
  NumberInput,
  PendingScreen,
  Row,
  Screen,
  Stack,
  SubmitButton,
} from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { mapLoadable } from '../../hooks/loadables';
import { useActivityForm } from '../../hooks/progress/useActivityForm';
import { useDocument } from '../../hooks/useDocuments';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';

function ActivityForm({ saved }: { saved: Session | null }): ReactNode {
  const { t } = useTranslation('progress');
  const form = useActivityForm(saved);
  const today = useToday();
  const common = t('activity.common', { returnObjects: true }).map((name) => ({ value: name, label: name }));

  return (
    <Screen
      title={t('activity.title')}
      subtitle={t('activity.about')}
      footer={<SubmitButton form={form} size="large" label={t('activity.save')} />}
    >
      <Stack gap="sm">
        <Field form={form} name="name" as={Input} label={t('activity.name')} />
        <Field form={form} name="name" as={Chips<string>} filter label={t('activity.suggestions')} options={common} />
      </Stack>
      <Row top gap="md">
        <Field form={form} name="date" as={DateInput} label={t('activity.date')} max={today} grow />
        <Field form={form} name="durationMin" as={NumberInput} label={t('activity.minutes')} grow />
      </Row>
      <Field form={form} name="rpe" as={EffortInput} label={t('activity.rpe')} />
      <Field form={form} name="note" as={Input} label={t('activity.note')} multiline />
    </Screen>
  );
}

export function ActivityScreen({ route: { params } }: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation('progress');
  const user = useSignedInUser();
  // Saving a workout through this form would drop its sets.
  const saved = mapLoadable(useDocument('sessions', params?.sessionId ?? null), (session) =>
    session?.kind === 'activity' && session.athleteId === user.id ? session : null,
  );
  if (saved.data || !params?.sessionId) return <ActivityForm saved={saved.data ?? null} />;

  return <PendingScreen title={t('activity.title')} query={saved} />;
}
