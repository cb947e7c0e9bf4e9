import { z } from 'zod';
import { field } from '../common';
import { creationStamp, membershipSchema } from './records';

export type TeamRefusal =
  'adminMustCoach' | 'codeNotValid' | 'lastAdmin' | 'lastCoach' | 'memberHasLeft' | 'tooManyCodes' | 'tooManySubgroups';

export const namedSchema = z.object({ name: field.name });
export const subgroupSchema = namedSchema.extend({ userIds: z.array(field.id).max(1000) });
/** Long enough for a pasted invitation with its link. */
const typedCodeSchema = z.object({ code: z.string().trim().min(1).max(500) });

const ofClub = z.object({ clubId: field.id });
const ofTeam = z.object({ teamId: field.id });
const ofMember = ofTeam.extend({ userId: field.id });
const created = z.object({ id: field.id });

const invitePreviewSchema = z.object({
  teamId: field.id,
  teamName: field.name,
  clubName: field.name.nullable(),
  coachNames: z.array(field.name),
  /** The caller's own standing in the team, if any. */
  status: membershipSchema.shape.status.nullable(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const teamCalls = {
  createClub: { input: namedSchema.extend(creationStamp), output: created },
  renameClub: { input: ofClub.extend(namedSchema.shape), output: z.void() },
  deleteClub: { input: ofClub, output: z.void() },
  setClubAdmin: { input: ofClub.extend({ userId: field.id, admin: z.boolean() }), output: z.void() },

  createTeam: {
    input: namedSchema.extend({ ...creationStamp, clubId: field.id.nullable().default(null) }),
    output: created.extend({ code: z.string() }),
  },
  renameTeam: { input: ofTeam.extend(namedSchema.shape), output: z.void() },
  moveTeam: { input: ofTeam.extend({ clubId: field.id.nullable() }), output: z.void() },
  deleteTeam: { input: ofTeam, output: z.void() },
  createSubgroup: { input: ofTeam.extend({ ...creationStamp, ...subgroupSchema.shape }), output: created },
  editSubgroup: { input: ofTeam.extend(subgroupSchema.shape), output: z.void() },

  regenerateCode: { input: ofTeam, output: z.object({ code: z.string() }) },
  previewInvite: { input: typedCodeSchema, output: invitePreviewSchema },
  joinTeam: { input: typedCodeSchema, output: membershipSchema.pick({ teamId: true, status: true }) },
  leaveTeam: { input: ofTeam, output: z.void() },
  removeMember: { input: ofMember, output: z.void() },
  setMemberRole: { input: ofMember.extend({ role: z.enum(['athlete', 'coach']) }), output: z.void() },
};
