import { useTranslation } from 'react-i18next';
import {
  chunks,
  isBatchWithdrawn,
  isCoachOf,
  MAX_FILTER_VALUES,
  reachOf,
  unique,
  type AssignmentBatch,
  type Query,
  type Team,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import { useWorkspace } from '../../context/workspace';
import type { Athlete, AthleteWork } from '../../types/assignments';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadables';
import { useTeams } from '../teams/useTeams';
import { useAction, type Action } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useDocuments, useDocumentUnion } from '../useDocuments';
import { useToday } from '../useNow';
import { workByAthlete } from './athleteWork';
import { useCoachedAthletes, useSelfAsAthlete } from './useAthletes';

const MOST_NAMES_LISTED = 2;

export function batchesOfPlan(ownerId: string, planId: string): Query<'assignmentBatches'> {
  return {
    where: [
      ['assignedBy', '==', ownerId],
      ['planId', '==', planId],
    ],
  };
}

function latestFirst(batches: AssignmentBatch[]): AssignmentBatch[] {
  return batches.filter((batch) => !isBatchWithdrawn(batch)).sort((a, b) => b.assignedAt - a.assignedAt);
}

export function usePlanBatches(planId: string): Loadable<AssignmentBatch[]> {
  return mapLoadable(useDocuments('assignmentBatches', batchesOfPlan(useAccess().id, planId)), latestFirst);
}

/** What any coach has running in a team. For a subgroup, that includes what its whole team has. */
export function useTeamBatches({ id, parentTeamId }: Team): Loadable<AssignmentBatch[]> {
  const batches = useDocuments('assignmentBatches', {
    where: [
      ['teamIds', 'array-contains', parentTeamId ?? id],
      ['lastDay', '>=', useToday()],
    ],
  });
  const concerns = ({ audience }: AssignmentBatch): boolean =>
    !parentTeamId || audience.groups.some(({ teamId }) => teamId === id || teamId === parentTeamId);

  return mapLoadable(batches, (found) => latestFirst(found.filter(concerns)));
}

/** `U18 Girls, Ida Berg`. */
export function useAudienceName({ audience }: AssignmentBatch): string {
  const { t } = useTranslation('assignments');
  const access = useAccess();
  const teams = useTeams(access.coachTeamIds).data ?? [];
  const athletes = useCoachedAthletes().data ?? [];

  const whole = teams.filter(({ id }) => audience.groups.some((group) => group.teamId === id && !group.athleteIds));
  const named = athletes.filter(
    (athlete) =>
      audience.groups.some(({ athleteIds }) => athleteIds?.includes(athlete.id)) && reachOf(audience, athlete),
  );
  const names = [
    ...whole.map(({ name }) => name),
    ...(named.length > MOST_NAMES_LISTED ? [t('athletes', { count: named.length })] : named.map(({ name }) => name)),
    ...(audience.selfId === access.id ? [t('myself')] : []),
  ];
  return names.join(', ') || t('athletes', { count: 0 });
}

/** Of the user and the athletes whom she coaches, those whom a batch reaches or once named. */
export function useBatchAthletes({ audience, mentionedIds }: AssignmentBatch): Loadable<Athlete[]> {
  const self = useSelfAsAthlete();
  const mentioned = new Set(mentionedIds);

  return mapLoadable(useCoachedAthletes(), (coached) =>
    [self, ...coached].filter((athlete) => mentioned.has(athlete.id) || reachOf(audience, athlete)),
  );
}

/** Those of `athletes` who have workouts in a batch, with them. Nobody else's are read, as a batch has thousands. */
export function useBatchWork({ id, audience }: AssignmentBatch, athletes: readonly Athlete[]): Loadable<AthleteWork[]> {
  const access = useAccess();
  const teamIds = unique(audience.groups.map(({ rootTeamId }) => rootTeamId)).filter((one) => isCoachOf(access, one));
  const athleteIds = athletes.map((athlete) => athlete.id);
  const ofBatch = ['batchId', '==', id] as const;

  const queries = teamIds.flatMap((teamId) =>
    chunks(athleteIds, MAX_FILTER_VALUES).map((some): Query<'assignments'> => ({
      where: [['teamIds', 'array-contains', teamId], ['athleteId', 'in', some], ofBatch],
    })),
  );
  if (audience.selfId === access.id) queries.push({ where: [['athleteId', '==', access.id], ofBatch] });

  const assignments = useDocumentUnion('assignments', queries, { holdPrevious: true });
  return mapLoadable(assignments, (found) => workByAthlete(athletes, found).filter(({ work }) => work.length > 0));
}

export function useBatchActions({ id: batchId, plan }: AssignmentBatch): {
  update: Action;
  withdraw: Action<[Athlete?]>;
} {
  const { t } = useTranslation('assignments');
  const { toast } = useFeedback();
  const { call } = useServices();
  const { sync } = useWorkspace();

  const update = useAction(async () => {
    await sync.flush();
    await call('updateUpcoming', { batchId });
    toast(t('update.done'));
  });

  const withdraw = useConfirmedAction(
    (athlete?: Athlete) => ({
      title: t(athlete ? 'withdraw.fromTitle' : 'withdraw.title', { name: plan.name, athlete: athlete?.name }),
      message: t('withdraw.planMessage'),
      confirm: t('withdraw.confirm'),
    }),
    async (athlete?: Athlete) => {
      await call('withdrawPlan', { batchId, athleteId: athlete?.id });
      toast(t('withdraw.done'));
    },
  );

  return { update, withdraw };
}
