import { isDeepStrictEqual } from 'node:util';
import {
  alignmentWith,
  withoutUndefined,
  type Assignment,
  type AssignmentBatch,
  type Recipient,
} from '@fifthset/domain';
import type { Context } from '../../server/area';
import type { Reader } from '../../server/reader';
import { candidateIds, readRecipients } from './recipients';
import { restoreResults } from './status';

export interface Scope {
  batchId: string;
  /** Looks at one athlete only. */
  athleteId?: string;
}

interface Sources {
  batch: AssignmentBatch;
  athletes: Recipient[];
}

function readHeld(reader: Reader, { batchId, athleteId }: Scope): Promise<Assignment[]> {
  const ofAthlete = athleteId ? [['athleteId', '==', athleteId] as const] : [];
  return reader.list('assignments', { where: [['batchId', '==', batchId], ...ofAthlete] });
}

async function readSources(reader: Reader, scope: Scope, held: Assignment[], now: number): Promise<Sources | null> {
  const batch = await reader.get('assignmentBatches', scope.batchId);
  if (!batch) return null;

  const athleteIds = scope.athleteId
    ? [scope.athleteId]
    : [...(await candidateIds(reader, batch.audience)), ...held.map(({ athleteId }) => athleteId)];
  return { batch, athletes: await readRecipients(reader, athleteIds, now) };
}

/**
 * Makes the assignments follow their batch: creates the missing, updates the stale and takes back the surplus.
 *
 * Any number of runs may overlap or stop halfway. One that finds its sources changed after writing goes again, so
 * the last word is never an old one.
 */
export async function alignBatch(scope: Scope, context: Context): Promise<void> {
  const { db, now } = context;
  const { value, readAt } = await db.snapshot(async (reader) => {
    const held = await readHeld(reader, scope);
    return { held, sources: await readSources(reader, scope, held, now) };
  });
  const { held, sources } = value;
  if (!sources) return;

  const { owedTo, aligned } = alignmentWith(sources.batch);
  const athletes = new Map(sources.athletes.map((athlete) => [athlete.id, athlete]));
  const wanted = (assignment: Assignment | null): Assignment | null => {
    const athlete = assignment && athletes.get(assignment.athleteId);
    return athlete ? aligned(assignment, athlete) : null;
  };

  const heldIds = new Set(held.map(({ id }) => id));
  const missing = sources.athletes.flatMap(owedTo).filter(({ id }) => !heldIds.has(id));
  const differing = held.filter((assignment) => !isDeepStrictEqual(withoutUndefined(wanted(assignment)), assignment));
  const surplus = differing.filter((assignment) => !wanted(assignment));
  const staleIds = differing.filter(wanted).map(({ id }) => id);

  await db.createMissing('assignments', missing);
  await db.publishEach('assignments', staleIds, { readAt, guard: 'alignedAt', fields: wanted });
  await db.writeEach(surplus, (writer, { id, status }) => {
    writer.delete('assignments', id);
    if (status === 'skipped') writer.delete('skips', id);
  });
  if (scope.athleteId) await restoreResults(db, missing);

  if (!isDeepStrictEqual(await readSources(db, scope, held, now), sources)) await alignBatch(scope, context);
}
