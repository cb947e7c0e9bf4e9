import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { collectionPath, Refusal, SECOND_MS, withoutUndefined, type CollectionName, type Doc } from '@fifthset/domain';
import type { Identity } from './area';
import type { Server } from './dispatch';
import { recordOf } from './reader';

const LONG_JOB = { timeoutSeconds: 540, memory: '512MiB' } as const;

function identityOf({ auth }: CallableRequest): Identity {
  if (!auth?.token.email) throw new Refusal('signedOut');
  return {
    id: auth.uid,
    email: auth.token.email.toLowerCase(),
    emailVerified: auth.token.email_verified === true,
    signedInAt: auth.token.auth_time * SECOND_MS,
  };
}

/** One function serves every call, so a club's few requests keep one instance warm instead of dozens cold. */
export function callable(server: Server): unknown {
  return onCall<{ name?: unknown; input?: unknown } | null>(LONG_JOB, async (request) => {
    try {
      const { name, input } = request.data ?? {};
      return withoutUndefined(await server.answer(String(name), input, identityOf(request), Date.now()));
    } catch (error) {
      if (error instanceof Refusal) throw new HttpsError('failed-precondition', error.code, { refusal: error.code });
      throw error;
    }
  });
}

/** Rules can't check inside lists, and retrying a malformed document for days would not mend it. */
function readSide(name: CollectionName, snapshot: DocumentSnapshot): Doc<CollectionName> | null {
  try {
    return recordOf(name, snapshot);
  } catch (error) {
    logError(`${snapshot.ref.path} does not match its schema.`, error);
    return null;
  }
}

export function trigger(server: Server, name: CollectionName): unknown {
  const document: string = `${collectionPath(name, '{parentId}')}/{id}`;

  return onDocumentWritten({ ...LONG_JOB, document, retry: true }, async ({ data, params }) => {
    if (!data) return;
    const [before, after] = [readSide(name, data.before), readSide(name, data.after)];
    await server.react(name, { id: data.after.id, parentId: params.parentId ?? null, before, after }, Date.now());
  });
}

export function hourly(server: Server): unknown {
  return onSchedule({ ...LONG_JOB, schedule: '5 * * * *' }, () => server.sweep(Date.now()));
}
