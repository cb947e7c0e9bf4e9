import { FirebaseAuthError } from 'firebase-admin/auth';
import { HOUR_MS, MINUTE_MS, Refusal } from '@fifthset/domain';
import type { Area, Context, Handler } from '../server/area';
import { inParallel } from '../server/inParallel';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;
/** By then the account's last ID token has expired, and triggers that were under way have finished. */
const SETTLED_MS = HOUR_MS;

function unlessAlreadyGone(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

/** Only records the wish and locks the account. A trigger does the work, and the sweep resumes it after a crash. */
export const deleteAccount: Handler<'deleteAccount'> = async (_, { identity, auth, db, now }) => {
  if (now - identity.signedInAt > RECENT_SIGN_IN_MS) throw new Refusal('signInAgain');

  await db.createMissing('deletions', [{ id: identity.id, requestedAt: now }]);
  await auth.updateUser(identity.id, { disabled: true }).catch(unlessAlreadyGone);
};

/** Every step can be repeated, so resuming is starting again. */
export async function eraseAccount(features: readonly Area[], userId: string, context: Context): Promise<void> {
  const { db, auth } = context;
  // Without these two, the rules refuse the user's writes and no trigger derives anything new.
  await db.write((writer) => {
    writer.delete('access', userId);
    writer.delete('loadSummaries', userId);
  });

  for (const { erase } of features) await erase?.(userId, context);

  await db.write((writer) => writer.delete('users', userId));
  await auth.deleteUser(userId).catch(unlessAlreadyGone);
}

/** Erases once more, for any row that a trigger wrote behind the first run, and then closes the job. */
export async function finishDeletions(features: readonly Area[], context: Context): Promise<void> {
  const { db, now } = context;

  await inParallel(await db.list('deletions', {}), async ({ id, requestedAt }) => {
    await eraseAccount(features, id, context);
    if (now - requestedAt >= SETTLED_MS) await db.write((writer) => writer.delete('deletions', id));
  });
}
