import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getsPlan,
  isTargeted,
  proposedSchedule,
  scheduleProblem,
  scheduleSlots,
  targetProblem,
  type AssignmentRefusal,
  type AssignTarget,
  type Day,
  type Plan,
  type Schedule,
  type Slot,
  type Team,
} from '@fifthset/domain';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import type { Athlete } from '../../types/assignments';
import { haptics } from '../../utils/haptics';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useRequestId } from '../useRequestId';
import { useSelfAsAthlete } from './useAthletes';

const STEPS = ['who', 'when', 'preview'] as const;
type Step = (typeof STEPS)[number];

export interface AssignDraft {
  plan: Plan;
  today: Day;
  steps: readonly Step[];
  step: Step;
  target: AssignTarget;
  setTarget: Dispatch<SetStateAction<AssignTarget>>;
  schedule: Schedule;
  setSchedule: (schedule: Schedule) => void;
  /** None while the schedule has a problem. */
  slots: Slot[];
  /** With those who were left out, so that they can be let back in. */
  targeted: Athlete[];
  recipients: Athlete[];
  /** Why the last tap on the main button led nowhere, for as long as that holds. */
  problem: AssignmentRefusal | null;
  back: (() => void) | undefined;
  /** Goes to the next step or, from the last, assigns. */
  advance: () => void;
  sending: boolean;
}

/** The obvious choice where there is one: the user's only team, or herself when she coaches none. */
function firstTarget(teams: readonly Team[], selfId: string): AssignTarget {
  const rootIds = teams.filter(({ parentTeamId }) => !parentTeamId).map(({ id }) => id);
  return { teamIds: rootIds.length === 1 ? rootIds : [], athleteIds: teams.length > 0 ? [] : [selfId], leftOutIds: [] };
}

export function useAssignDraft(plan: Plan, teams: readonly Team[], athletes: readonly Athlete[]): AssignDraft {
  const { t } = useTranslation('assignments');
  const { toast } = useFeedback();
  const { call } = useServices();
  const { sync } = useWorkspace();
  const navigation = useAppNavigation();
  const self = useSelfAsAthlete();
  const { today } = self;

  const steps = teams.length > 0 ? STEPS : STEPS.slice(1);
  const requestId = useRequestId();
  const [position, setPosition] = useState(0);
  const [stopped, setStopped] = useState(false);
  const [target, setTarget] = useState(() => firstTarget(teams, self.id));
  const [schedule, setSchedule] = useState(() => proposedSchedule(plan, today));
  const assigned = useRef(false);

  const step = steps[position] ?? 'preview';
  const badSchedule = scheduleProblem(plan, schedule, today);
  const slots = useMemo(() => (badSchedule ? [] : scheduleSlots(plan, schedule)), [badSchedule, plan, schedule]);
  const targeted = [self, ...athletes].filter((athlete) => isTargeted(target, athlete));
  const recipients = targeted.filter((athlete) => getsPlan(target, athlete));
  const problem =
    step === 'who'
      ? targetProblem(target, recipients.length, 1)
      : (badSchedule ?? targetProblem(target, recipients.length, slots.length));

  const send = useAction(async () => {
    // The plan itself may still be in the outbox.
    await sync.flush();
    const { assignments } = await call('assignPlan', { requestId, planId: plan.id, target, schedule });
    assigned.current = true;
    haptics.success();
    toast(t('assign.done', { count: assignments }));
    if (navigation.isFocused()) navigation.goBack();
  });

  const back = position > 0 ? () => setPosition(position - 1) : undefined;
  usePreventRemove(!!back, ({ data }) => (assigned.current ? navigation.dispatch(data.action) : back?.()));

  function advance(): void {
    setStopped(problem !== null);
    if (problem) haptics.error();
    else if (step === 'preview') send.run();
    else setPosition(position + 1);
  }

  return {
    plan,
    today,
    steps,
    step,
    target,
    setTarget,
    schedule,
    setSchedule,
    slots,
    targeted,
    recipients,
    problem: stopped ? problem : null,
    back,
    advance,
    sending: send.busy,
  };
}
