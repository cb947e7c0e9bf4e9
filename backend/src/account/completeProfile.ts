import { adultOn, emptyLoadSummary, isMinor, noAccess, profileProblem, Refusal, type User } from '@fifthset/domain';
import { newInvite } from '../guardians/links';
import type { Handler } from '../server/area';
import { dayInZone, instantInZone } from '../server/zones';

/** First run. Role and birth date are written here once, and by nothing else. */
export const completeProfile: Handler<'completeProfile'> = async (answers, { identity: { id, email }, db, now }) => {
  const problem = profileProblem(answers, email, dayInZone(now, answers.timeZone));
  if (problem) throw new Refusal(problem);

  const { guardianEmail, guardianFirst = false, ...profile } = answers;
  const user: User = {
    ...profile,
    id,
    email,
    guardianFirst,
    avatarUrl: null,
    notify: { messages: true, highRisk: true },
    createdAt: now,
  };
  const access = noAccess(id, instantInZone(adultOn(user.birthDate), '00:00', user.timeZone));
  const awaitsAdulthood = isMinor(access, now);
  const invite = awaitsAdulthood && guardianEmail ? newInvite(user, guardianEmail) : null;

  await db.transaction(async (tx) => {
    if (await tx.get('deletions', id)) throw new Refusal('accountDisabled');
    if (await tx.get('users', id)) return;

    tx.set('users', id, user);
    tx.set('access', id, { ...access, awaitsAdulthood });
    tx.set('loadSummaries', id, emptyLoadSummary(user));
    if (invite) tx.set('guardianLinks', invite.id, invite);
  });
};
