import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isBatchWithdrawn,
  isCoachOf,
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
import { allLoaded, mapLoadable } from '../loadables';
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

/** Those in a batch whom the user coaches, and the user herself, each with her workouts. */
export function useBatchWork({ id, audience }: AssignmentBatch): Loadable<AthleteWork[]> {
  const access = useAccess();
  const self = useSelfAsAthlete();
  const athletes = useCoachedAthletes();
  const teamIds = unique(audience.groups.map(({ rootTeamId }) => rootTeamId)).filter((one) => isCoachOf(access, one));
  const readable = [
    ...teamIds.map((teamId) => ['teamIds', 'array-contains', teamId] as const),
    ...(audience.selfId === self.id ? [['athleteId', '==', self.id] as const] : []),
  ];
  const assignments = useDocumentUnion(
    'assignments',
    readable.map((filter) => ({ where: [filter, ['batchId', '==', id]] })),
  );

  return useMemo(
    () =>
      mapLoadable(allLoaded({ athletes, assignments }), (loaded) =>
        workByAthlete([self, ...loaded.athletes], loaded.assignments).filter(({ work }) => work.length > 0),
      ),
    [self, athletes, assignments],
  );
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
