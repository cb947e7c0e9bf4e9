import {
  managesAssignment,
  managesWholeBatch,
  Refusal,
  unique,
  type Access,
  type Assignment,
  type AssignmentBatch,
} from '@fifthset/domain';
import type { CallContext } from '../../server/area';
import type { Reader } from '../../server/reader';

/** An assignment that the caller may still change. */
export async function requireChangeable(reader: Reader, assignmentId: string, access: Access): Promise<Assignment> {
  const assignment = await reader.require('assignments', assignmentId);
  if (!managesAssignment(access, assignment)) throw new Refusal('notAllowed');
  if (assignment.status === 'done') throw new Refusal('alreadyDone');

  // What a leaver missed stays in her old team's review, but is no longer its coaches' to change.
  const athlete = await reader.require('access', assignment.athleteId);
  if (!isSelfOrCoach(access.id, athlete)) throw new Refusal('notAllowed');
  return assignment;
}

export function requireWholeBatch(access: Access, batch: AssignmentBatch): void {
  if (!managesWholeBatch(access, batch)) throw new Refusal('sharedWithOtherTeams');
}

function isSelfOrCoach(callerId: string, athlete: Access): boolean {
  return athlete.id === callerId || athlete.coachIds.includes(callerId);
}

export async function requireSelfOrCoach(athleteIds: string[], { caller, db }: CallContext): Promise<void> {
  const wanted = unique(athleteIds);
  const allowed = (await db.getAll('access', wanted)).filter((athlete) => isSelfOrCoach(caller.id, athlete));
  if (allowed.length < wanted.length) throw new Refusal('notAllowed');
}
