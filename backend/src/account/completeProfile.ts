import { adultOn, emptyLoadSummary, noAccess, profileProblem, Refusal, type User } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { dayInZone, instantInZone } from '../server/zones';

/** First run. Role and birth date are written here once, and by nothing else. */
export const completeProfile: Handler<'completeProfile'> = async (profile, { identity, db, now }) => {
  const problem = profileProblem(profile, dayInZone(now, profile.timeZone));
  if (problem) throw new Refusal(problem);

  const { id, email } = identity;
  const user: User = {
    ...profile,
    id,
    email,
    guardianFirst: false,
    avatarUrl: null,
    notify: { messages: true, highRisk: true },
    createdAt: now,
  };

  await db.transaction(async (tx) => {
    if (await tx.get('deletions', id)) throw new Refusal('accountDisabled');
    if (await tx.get('users', id)) return;

    tx.set('users', id, user);
    tx.set('access', id, noAccess(id, instantInZone(adultOn(user.birthDate), '00:00', user.timeZone)));
    tx.set('loadSummaries', id, emptyLoadSummary(user));
  });
};
