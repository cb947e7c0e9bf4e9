import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DateInput, Field, Input, PendingScreen, Row, Screen, SubmitButton } from '../../components/ui';
import { RatingFields } from '../../components/workouts/RatingFields';
import { useSignedInUser } from '../../context/user';
import { mapLoadable } from '../../hooks/loadables';
import { useToday } from '../../hooks/useNow';
import { usePastWorkoutForm } from '../../hooks/workouts/usePastWorkoutForm';
import { useSession, type SessionDetail } from '../../hooks/workouts/useSession';
import type { ScreenProps } from '../../types/routes';
import { DueAssignments } from './DueAssignments';
import { ExerciseList } from './ExerciseList';
import { Steppers } from './Steppers';
import { UntickedSets } from './UntickedSets';

function PastWorkoutEditor({ saved }: { saved: SessionDetail | null }): ReactNode {
  const { t } = useTranslation('workouts');
  const today = useToday();
  const { form, editor, events, startedAt, fillFrom } = usePastWorkoutForm(saved);
  const blank = useStore(editor.store, ({ log }) => log.items.length === 0);

  return (
    <Screen
      title={t(saved ? 'edit.correct' : 'edit.log')}
      scroll={false}
      footer={
        <>
          <Steppers editor={editor} />
          <SubmitButton form={form} label={t('finish.save')} />
        </>
      }
    >
      <ExerciseList
        editor={editor}
        header={
          <>
            {!saved && blank && <DueAssignments onPick={fillFrom} />}
            <Field form={form} name="name" as={Input} label={t('edit.name')} />
            <Row top>
              <Field form={form} name="date" as={DateInput} grow label={t('edit.date')} max={today} />
              <Field form={form} name="time" as={DateInput} mode="time" label={t('edit.time')} />
            </Row>
          </>
        }
        footer={
          <>
            <UntickedSets editor={editor} />
            <RatingFields form={form} startedAt={startedAt} events={events} />
          </>
        }
      />
    </Screen>
  );
}

function Correction({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation('workouts');
  const user = useSignedInUser();
  const detail = mapLoadable(useSession(sessionId), (found) =>
    found?.session.athleteId === user.id && found.session.kind === 'workout' ? found : null,
  );
  // The form works on the version that it opened with, whatever arrives from another device meanwhile.
  const [opened, setOpened] = useState(detail.data);
  if (!opened && detail.data) setOpened(detail.data);
  if (opened) return <PastWorkoutEditor saved={opened} />;

  return <PendingScreen title={t('edit.correct')} query={detail} />;
}

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>): ReactNode {
  const sessionId = route.params?.sessionId;
  return sessionId ? <Correction key={sessionId} sessionId={sessionId} /> : <PastWorkoutEditor saved={null} />;
}
