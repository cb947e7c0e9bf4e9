import { Refusal, type Assignment } from '@fifthset/domain';
import type { CallContext, Handler } from '../../server/area';
import { dayInZone } from '../../server/zones';
import { publishStatus } from './status';

async function requireOwn(assignmentId: string, { caller, db }: CallContext): Promise<Assignment> {
  const assignment = await db.require('assignments', assignmentId);
  if (assignment.athleteId !== caller.id) throw new Refusal('notAllowed');
  return assignment;
}

/** The reason is health data, so it is stored apart from the assignment, which a guardian can read. */
export const skipAssignment: Handler<'skipAssignment'> = async ({ assignmentId, reason }, context) => {
  const { caller, db, now } = context;
  const { status } = await requireOwn(assignmentId, context);
  if (status === 'done') throw new Refusal('alreadyDone');

  const skip = { athleteId: caller.id, date: dayInZone(now, caller.timeZone), reason };
  await db.write((writer) => writer.set('skips', assignmentId, skip));
  await publishStatus(db, assignmentId, caller.id);
};

export const undoSkip: Handler<'undoSkip'> = async ({ assignmentId }, context) => {
  const { caller, db } = context;
  await requireOwn(assignmentId, context);
  await db.write((writer) => writer.delete('skips', assignmentId));
  await publishStatus(db, assignmentId, caller.id);
};
