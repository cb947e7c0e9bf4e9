import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, Team } from '@fifthset/domain';
import { DatesCard } from '../../components/assignments/DatesCard';
import { ScheduleFields } from '../../components/assignments/ScheduleFields';
import { StepDots } from '../../components/assignments/StepDots';
import { Button, Notice, PendingScreen, Row, Screen } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useAssignDraft } from '../../hooks/assignments/useAssignDraft';
import { useCoachedAthletes } from '../../hooks/assignments/useAthletes';
import { allLoaded, mapLoadable } from '../../hooks/loadables';
import { usePlan } from '../../hooks/plans/usePlans';
import { useTeams } from '../../hooks/teams/useTeams';
import type { Athlete } from '../../types/assignments';
import type { ScreenProps } from '../../types/routes';
import { AssignPreview } from './AssignPreview';
import { AssignWho } from './AssignWho';

function AssignSteps({ plan, teams, athletes }: { plan: Plan; teams: Team[]; athletes: Athlete[] }): ReactNode {
  const { t } = useTranslation(['assignments', 'common']);
  const draft = useAssignDraft(plan, teams, athletes);
  const { step, today, problem, back } = draft;
  const alone = teams.length === 0;
  const send = alone ? t('assign.schedule') : t('assign.send', { count: draft.recipients.length });

  const footer = (
    <>
      {problem && <Notice tone="danger" text={t(`refusals.${problem}`)} />}
      <Row>
        {back && (
          <Button
            variant="secondary"
            size="large"
            flex={1}
            label={t('common:back')}
            spokenLabel={t('assign.previous')}
            onPress={back}
          />
        )}
        <Button
          size="large"
          flex={3}
          label={step === 'preview' ? send : t('common:next')}
          busy={draft.sending}
          onPress={draft.advance}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t(`assign.titles.${step}`)}
      subtitle={plan.name}
      actions={<StepDots steps={draft.steps} current={step} />}
      scroll={step === 'when'}
      footer={footer}
    >
      {step === 'who' && <AssignWho draft={draft} teams={teams} athletes={athletes} />}
      {step === 'when' && (
        <>
          <ScheduleFields plan={plan} schedule={draft.schedule} today={today} onChange={draft.setSchedule} />
          <DatesCard plan={plan} slots={draft.slots} today={today} />
        </>
      )}
      {step === 'preview' && <AssignPreview draft={draft} />}
    </Screen>
  );
}

export function AssignScreen({ route }: ScreenProps<'Assign'>): ReactNode {
  const { t } = useTranslation('assignments');
  const parts = allLoaded({
    plan: usePlan(route.params.planId),
    teams: useTeams(useAccess().coachTeamIds),
    athletes: useCoachedAthletes(),
  });
  const loaded = mapLoadable(parts, ({ plan, ...rest }) => plan && { plan, ...rest });
  if (!loaded.data) return <PendingScreen title={t('assign.title')} query={loaded} />;

  return <AssignSteps {...loaded.data} />;
}
