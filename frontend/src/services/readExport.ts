import {
  addDays,
  CHRONIC_DAYS,
  chunks,
  currentSets,
  overlay,
  withSessions,
  type CollectionName,
  type Day,
  type Doc,
  type Filter,
  type Query,
  type Session,
  type SessionEntry,
} from '@fifthset/domain';
import { loadRows, setRows, type ExportRow, type ExportTable } from '@fifthset/domain/text';
import type { Documents } from './documents';

const SESSIONS_AT_ONCE = 25;

interface Scope {
  documents: Documents;
  athleteId: string;
  firstLoadOn: Day | null;
  from: Day;
  today: Day;
  /** The athlete's sessions that the server lacks, or has not counted yet. */
  local: readonly SessionEntry[];
}

function since(athleteId: string, from: Day): Filter<'athleteId' | 'date'>[] {
  return [
    ['athleteId', '==', athleteId],
    ['date', '>=', from],
  ];
}

async function readSets({ documents, athleteId, from, local }: Scope): Promise<ExportRow[]> {
  const list = async <Name extends CollectionName>(name: Name, query: Query<Name>): Promise<Doc<Name>[]> =>
    overlay(name, { query }, await documents.list(name, query), local);
  const rowsOf = async (session: Session): Promise<ExportRow[]> =>
    setRows(session, currentSets(session, await list('setLogs', { parentId: session.id })));

  const workouts = (await list('sessions', { where: since(athleteId, from) }))
    .filter(({ status, items }) => status === 'finished' && items.length > 0)
    .sort((a, b) => a.startedAt - b.startedAt);

  const rows: ExportRow[][] = [];
  for (const some of chunks(workouts, SESSIONS_AT_ONCE)) rows.push(...(await Promise.all(some.map(rowsOf))));
  return rows.flat();
}

async function readLoad({ documents, athleteId, firstLoadOn, from, today, local }: Scope): Promise<ExportRow[]> {
  const stored = await documents.list('dailyLoad', { where: since(athleteId, addDays(from, -CHRONIC_DAYS)) });
  return loadRows(withSessions(stored, local), firstLoadOn, from, today);
}

/** Always asks the server, so that a file is never silently incomplete. */
export function readExport(table: ExportTable, scope: Scope): Promise<ExportRow[]> {
  return table === 'sets' ? readSets(scope) : readLoad(scope);
}
