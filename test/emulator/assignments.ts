import { randomId, type Day } from '@fifthset/domain';
import type { Person } from './localServer';

/** Assigns a plan to a whole team, with one due date or none. */
export function assignTo(coach: Person, planId: string, team: { id: string }, { dueDate }: { dueDate?: Day } = {}) {
  return coach.call('assignPlan', {
    requestId: randomId(),
    planId,
    target: { teamIds: [team.id] },
    schedule: { kind: 'due', dueDate: dueDate ?? null },
  });
}
