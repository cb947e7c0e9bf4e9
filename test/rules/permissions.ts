import type { CollectionName, Filter } from '@fifthset/domain';
import { parents, samples, stamp } from './samples';
import { ACCESS, type Actor } from './world';

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

/** One document, the filter that would list it, an edit to it, and who may do what. Absent means nobody. */
export interface Permissions extends Partial<Record<Operation, Actor[]>> {
  path: string;
  fields: object;
  where?: Filter[];
  edit?: object;
}

const OWNER: Actor[] = ['owner'];
const HEALTH: Actor[] = ['owner', 'coach'];
const TEAM: Actor[] = ['owner', 'teammate', 'coach'];
const FEED: Actor[] = [...TEAM, 'guardian'];
const WITH_GUARDIAN: Actor[] = ['owner', 'coach', 'guardian'];

const readBy = (actors: Actor[], ...where: Filter[]) => ({ get: actors, list: actors, where });
const health = readBy(HEALTH, ['athleteId', '==', 'owner']);
const owned = readBy(OWNER, ['ownerId', '==', 'owner']);
const ofTeam: Filter = ['teamId', '==', 'team'];
const withTeam: Filter = ['teamIds', 'array-contains', 'team'];

const written = { create: OWNER, update: OWNER };
const synced = { ...written, edit: stamp(2000) };
const authored = { create: OWNER, delete: OWNER };
const derived = { fields: { athleteId: 'owner' }, ...health };

export const permissions: Record<CollectionName, Permissions> = {
  users: { path: 'users/owner', fields: samples.users, get: OWNER, update: OWNER, edit: { displayName: 'Mia K' } },
  access: { path: 'access/owner', fields: ACCESS.owner, get: OWNER },
  deletions: { path: 'deletions/owner', fields: { requestedAt: 1 } },
  guardianLinks: {
    path: 'guardianLinks/link',
    fields: { minorId: 'owner', guardianId: 'guardian', guardianEmail: 'guardian@example.com', status: 'active' },
    where: [['guardianId', '==', 'guardian']],
    get: ['owner', 'guardian'],
    list: ['guardian'],
  },

  clubs: { path: 'clubs/club', fields: { name: 'Club' }, get: [...TEAM, 'clubAdmin'] },
  teams: { path: 'teams/team', fields: { name: 'Team' }, get: [...TEAM, 'clubAdmin'] },
  memberships: {
    path: 'memberships/team_owner',
    fields: { teamId: 'team', userId: 'owner', role: 'athlete', status: 'active' },
    where: [ofTeam, ['status', '==', 'active']],
    edit: { role: 'coach' },
    get: [...TEAM, 'clubAdmin', 'guardian'],
    list: [...TEAM, 'clubAdmin'],
  },
  teamInvites: { path: 'teamInvites/team', fields: { code: 'ABC234' }, get: ['coach', 'clubAdmin'] },
  inviteCodes: { path: 'inviteCodes/ABC234', fields: { teamId: 'team' } },
  rateLimits: { path: 'rateLimits/owner', fields: { tries: [] } },

  exercises: { path: 'exercises/owner_1', fields: samples.exercises, ...owned, ...synced },
  plans: { path: 'plans/owner_1', fields: samples.plans, ...owned, ...synced },
  assignmentBatches: {
    path: 'assignmentBatches/batch',
    fields: { assignedBy: 'coCoach', teamIds: ['team'] },
    ...readBy(['coach'], withTeam),
  },
  assignments: {
    path: 'assignments/assignment',
    fields: { athleteId: 'owner', teamIds: ['team'] },
    ...readBy(WITH_GUARDIAN, withTeam, ['athleteId', '==', 'owner']),
  },
  skips: { path: 'skips/assignment', ...derived },
  workingMaxes: { path: 'workingMaxes/owner', fields: { byExercise: {} }, get: HEALTH },
  sessions: { path: 'sessions/owner_1', fields: samples.sessions, ...health, ...synced },
  setLogs: { path: 'sessions/owner_1/setLogs/000', fields: samples.setLogs, ...readBy(HEALTH), ...written },
  exerciseStats: { path: 'exerciseStats/owner_plank_2026', ...derived },
  exerciseRecords: { path: 'exerciseRecords/owner_plank', ...derived },

  dailyLoad: { path: 'dailyLoad/owner_2026-08-10', ...derived },
  loadSummaries: {
    path: 'loadSummaries/owner',
    fields: { coachIds: ['coach'] },
    where: [['coachIds', 'array-contains', 'coach']],
    get: HEALTH,
    list: ['coach'],
  },
  inbox: { path: 'users/owner/inbox/notice', fields: { createdAt: 1 }, ...readBy(OWNER) },

  events: { path: 'events/event', fields: parents['events/event'], ...readBy(TEAM, withTeam) },
  rsvps: { path: 'events/event/rsvps/owner', fields: samples.rsvps, ...readBy(TEAM), ...written },
  participations: {
    path: 'events/event/participations/owner',
    fields: { userId: 'owner', rpe: 7 },
    ...readBy(HEALTH, ['userId', '==', 'owner']),
  },
  attendanceSheets: { path: 'attendanceSheets/event', fields: { teamIds: ['team'] }, ...readBy(['coach'], withTeam) },

  wellness: { path: 'wellness/owner_2026-08-10', fields: samples.wellness, ...health, ...synced },
  painEntries: { path: 'painEntries/owner_1', fields: samples.painEntries, ...health, ...synced },

  conversations: {
    path: 'conversations/chat',
    fields: parents['conversations/chat'],
    where: [['memberIds', 'array-contains', 'owner']],
    edit: { guardianIds: [] },
    get: WITH_GUARDIAN,
    list: OWNER,
  },
  messages: {
    path: 'conversations/chat/messages/message',
    fields: samples.messages,
    edit: { deleted: true, text: null },
    ...readBy(WITH_GUARDIAN),
    ...written,
  },
  reads: { path: 'users/owner/reads/chat', fields: samples.reads, ...readBy(OWNER), ...written },

  posts: { path: 'posts/owner_1', fields: samples.posts, ...readBy(FEED, ofTeam), ...authored },
  comments: { path: 'posts/coach_1/comments/owner_1', fields: samples.comments, ...readBy(FEED), ...authored },
  polls: { path: 'polls/owner_1', fields: samples.polls, ...readBy(FEED, ofTeam), ...authored },
  votes: { path: 'polls/coach_1/votes/owner', fields: samples.votes, ...readBy(FEED), ...written },

  tabataTemplates: { path: 'tabataTemplates/owner_1', fields: samples.tabataTemplates, ...owned, ...synced },
};
