import { z } from 'zod';
import { field } from '../common';

/** Recognises a repeated request. It is no part of the id, or a founder could bring back a deleted team's id. */
export const creationStamp = { requestId: field.requestId.optional() };

export const clubSchema = z.object({
  id: field.id,
  name: field.name,
  /** The admin who has been there longest. */
  ownerId: field.id,
  adminIds: z.array(field.id),
  adminNames: z.record(field.id, field.name),
  teamIds: z.array(field.id),
  ...creationStamp,
});
export type Club = z.infer<typeof clubSchema>;

export const teamSchema = z.object({
  id: field.id,
  name: field.name,
  clubId: field.id.nullable(),
  /** Set for a subgroup, whose coaches are those of its parent. */
  parentTeamId: field.id.nullable(),
  coachIds: z.array(field.id),
  subgroupIds: z.array(field.id),
  ...creationStamp,
});
export type Team = z.infer<typeof teamSchema>;

export const membershipSchema = z.object({
  id: field.id,
  teamId: field.id,
  teamName: field.name,
  /** Set when the team is a subgroup. */
  parentTeamId: field.id.nullable(),
  userId: field.id,
  userName: field.name,
  role: z.enum(['athlete', 'coach', 'admin']),
  status: z.enum(['pending_guardian', 'active', 'removed']),
  /** The guardian who approved a minor. Coaches see the name, since no server can tell a parent from a second mailbox. */
  approverId: field.id.nullable(),
  approverName: field.name.nullable(),
  joinedAt: field.instant,
});
export type Membership = z.infer<typeof membershipSchema>;

export function membershipId(teamId: string, userId: string): string {
  return `${teamId}_${userId}`;
}

/** A team's current code, under the team's id. Kept off the team so that only managers read it. */
export const teamInviteSchema = z.object({ id: field.id, code: z.string(), expiresAt: field.instant });
export type TeamInvite = z.infer<typeof teamInviteSchema>;

/** The same invite under its code, which makes codes unique. */
export const inviteCodeSchema = z.object({ id: field.id, teamId: field.id, expiresAt: field.instant });

export const rateLimitSchema = z.object({ id: field.id, tries: z.array(field.instant) });
