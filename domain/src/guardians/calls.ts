import { z } from 'zod';
import { field } from '../common';

export type GuardianRefusal =
  'alreadyDecided' | 'emailNotVerified' | 'guardianMustBeAdult' | 'ownAddress' | 'tooManyGuardians';

export const guardianInviteSchema = z.object({ email: field.email });

const ofLink = z.object({ linkId: field.id });

export const guardianCalls = {
  inviteGuardian: { input: guardianInviteSchema, output: ofLink },
  acceptGuardianInvite: { input: ofLink, output: z.void() },
  revokeGuardianLink: { input: ofLink, output: z.void() },
  shareHealth: { input: ofLink.extend({ shared: z.boolean() }), output: z.void() },
  decideMembership: {
    input: z.object({ teamId: field.id, minorId: field.id, approved: z.boolean() }),
    output: z.void(),
  },
};
