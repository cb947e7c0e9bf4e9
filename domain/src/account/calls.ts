import { z } from 'zod';
import { field, type Day } from '../common';
import type { GuardianRefusal } from '../guardians/calls';
import { isSameMailbox } from '../guardians/links';
import { isMinorOn, isPlausibleBirthDate } from './age';
import { userSchema } from './records';

export type AccountRefusal =
  | 'accountDisabled'
  | 'birthDateNotValid'
  | 'coachMustBeAdult'
  | 'emailInUse'
  | 'profileMissing'
  | 'signInAgain'
  | 'tooManyTries'
  | 'weakPassword'
  | 'wrongCredentials';

export const newProfileSchema = userSchema
  .pick({ displayName: true, birthDate: true, role: true, timeZone: true })
  .extend({ guardianFirst: z.boolean().optional(), guardianEmail: field.email.optional() });
export type NewProfile = z.infer<typeof newProfileSchema>;

export function profileProblem(
  profile: NewProfile,
  email: string,
  today: Day,
): AccountRefusal | GuardianRefusal | null {
  if (!isPlausibleBirthDate(profile.birthDate, today)) return 'birthDateNotValid';
  if (!isMinorOn(profile.birthDate, today)) return null;

  if (profile.role === 'coach') return 'coachMustBeAdult';
  if (profile.guardianFirst) return 'guardianMustBeAdult';
  return profile.guardianEmail && isSameMailbox(profile.guardianEmail, email) ? 'ownAddress' : null;
}

export const accountCalls = {
  completeProfile: { input: newProfileSchema, output: z.void() },
  deleteAccount: { input: z.object({}), output: z.void() },
  serverTime: { input: z.object({}), output: field.instant },
};
