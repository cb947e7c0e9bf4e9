import { z } from 'zod';
import { field } from '../common';

export const userSchema = z.object({
  id: field.id,
  displayName: field.name,
  email: z.string(),
  birthDate: field.day,
  /** Chooses the tabs. What someone may do in a team comes from the membership. */
  role: z.enum(['athlete', 'coach']),
  /** Signed up from a guardian invite, and so starts on Guardian Home. */
  guardianFirst: z.boolean(),
  avatarUrl: z.string().max(2000).nullable(),
  timeZone: field.timeZone,
  notify: z.object({ messages: z.boolean(), highRisk: z.boolean() }),
  createdAt: field.instant,
});
export type User = z.infer<typeof userSchema>;

const ids = z.array(field.id);

/** Every permission a user has or grants. Only the server writes it, together with the change that caused it. */
export const accessSchema = z.object({
  id: field.id,
  teamIds: ids,
  coachTeamIds: ids,
  manageTeamIds: ids,
  /** For each of `teamIds` that is in a club, that club. */
  clubByTeam: z.record(field.id, field.id),
  /** The union of `clubByTeam` and `adminClubIds`. */
  clubIds: ids,
  adminClubIds: ids,
  /** For each team in which this user is an active athlete, its coaches. */
  coachesByTeam: z.record(field.id, ids),
  /** The union of `coachesByTeam`: who may see this user's health data. */
  coachIds: ids,
  guardianIds: ids,
  healthGuardianIds: ids,
  adultAt: z.int(),
  /** Until the sweep has dealt with the 18th birthday. Whether someone is a minor is decided by `adultAt` alone. */
  awaitsAdulthood: z.boolean(),
});
export type Access = z.infer<typeof accessSchema>;

export const deletionSchema = z.object({ id: field.id, requestedAt: field.instant });
