import { expect, test } from 'vitest';
import { randomId, type CallInput, type CallName, type RefusalCode } from '@fifthset/domain';
import { createTeam } from '../../emulator/club';
import { eventDetails } from '../../emulator/events';
import type { Person } from '../../emulator/localServer';
import { savePlan } from '../../emulator/plans';
import { testServer } from '../testServer';
import { busyClub, SQUAT } from './busyClub';
import { everythingIn } from './everything';

const server = testServer();
const club = await busyClub(server);
const { clubId, teamId, subgroupId, linkId, batchId, assignmentId, eventId, postId, today } = club;
const userId = club.minor.id;

const rival = await server.signUp('Rita Vale', { role: 'coach' });
await createTeam(rival, 'Rivals', [], (await rival.call('createClub', { name: 'Hill VC' })).id);

/** These act only on the caller's own account, or take an invite code in place of a role. */
type NeedsNoRole = 'completeProfile' | 'deleteAccount' | 'joinTeam' | 'previewInvite' | 'serverTime';

interface Attempt<Name extends CallName> {
  input: CallInput<Name>;
  /** The one outsider who does have the role for it. */
  except?: Person;
  refusal?: RefusalCode;
}

/** A call that is missing here fails the type check. */
function attempts(outsider: Person, ownPlanId: string): { [Name in Exclude<CallName, NeedsNoRole>]: Attempt<Name> } {
  const [name, requestId] = ['Taken over', randomId()];
  const details = eventDetails({ date: today, teamIds: [teamId] });

  return {
    createClub: { input: { name }, except: rival },
    renameClub: { input: { clubId, name } },
    deleteClub: { input: { clubId } },
    setClubAdmin: { input: { clubId, userId: club.coCoach.id, admin: true } },
    createTeam: { input: { name }, except: rival },
    renameTeam: { input: { teamId, name } },
    moveTeam: { input: { teamId, clubId: null } },
    deleteTeam: { input: { teamId } },
    createSubgroup: { input: { teamId, name, userIds: [] } },
    editSubgroup: { input: { teamId: subgroupId, name, userIds: [] } },
    regenerateCode: { input: { teamId } },
    leaveTeam: { input: { teamId: subgroupId } },
    removeMember: { input: { teamId, userId } },
    setMemberRole: { input: { teamId, userId: club.adult.id, role: 'coach' } },

    inviteGuardian: { input: { email: club.guardian.email } },
    acceptGuardianInvite: { input: { linkId } },
    revokeGuardianLink: { input: { linkId } },
    shareHealth: { input: { linkId, shared: false } },
    decideMembership: { input: { teamId, minorId: userId, approved: true } },

    assignPlan: {
      input: { requestId, planId: ownPlanId, target: { teamIds: [teamId] }, schedule: { kind: 'due', dueDate: null } },
    },
    busyDays: { input: { athleteIds: [userId] } },
    updateUpcoming: { input: { batchId } },
    withdrawPlan: { input: { batchId } },
    adjustAssignment: { input: { assignmentId, change: { kind: 'reset' }, allUpcoming: false } },
    moveAssignment: { input: { assignmentId, dueDate: today, everyone: false } },
    withdrawAssignment: { input: { assignmentId, everyone: false } },
    skipAssignment: { input: { assignmentId, reason: 'Ill' } },
    undoSkip: { input: { assignmentId } },
    setWorkingMaxes: { input: { changes: [{ athleteId: userId, exercise: SQUAT, kg: 200 }] } },
    forecastLoad: { input: { athleteIds: [userId] } },

    createEvent: { input: { requestId, details } },
    editEvent: { input: { eventId, details } },
    cancelEvent: { input: { eventId } },
    markAttendance: { input: { eventId, marks: [{ userId, attendance: 'absent', minutes: null }] } },
    rateEvent: { input: { eventId, rpe: 5 } },

    openDirectChat: { input: { userId }, refusal: outsider === rival ? 'notTeammates' : 'directChatNotAllowed' },
    openTeamChat: { input: { teamId: subgroupId } },
    createGroupChat: { input: { requestId, teamId: subgroupId, title: name, userIds: [userId, club.coach.id] } },
    leaveGroupChat: { input: { conversationId: club.groupChatId } },
    removePost: { input: { postId } },
    removeComment: { input: { postId, commentId: postId } },
    removePoll: { input: { pollId: postId } },
  };
}

test.each([
  ['an athlete of the team', club.adult],
  ['another club’s admin and coach', rival],
])('every call that needs a role refuses %s, and changes nothing', async (_, outsider) => {
  const table = Object.entries<Attempt<CallName>>(attempts(outsider, await savePlan(outsider)));
  const before = await everythingIn(server);

  for (const [name, { input, except, refusal = 'notAllowed' }] of table) {
    if (outsider === except) continue;
    const answer = await outsider.call(name as CallName, input).catch((error) => error.code ?? error);
    expect.soft(answer, name).toBe(refusal);
  }
  expect(await everythingIn(server)).toEqual(before);
});
