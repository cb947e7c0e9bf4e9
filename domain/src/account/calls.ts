import { z } from 'zod';
import { field, type Day } from '../common';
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

export const newProfileSchema = userSchema.pick({ displayName: true, birthDate: true, role: true, timeZone: true });
export type NewProfile = z.infer<typeof newProfileSchema>;

export function profileProblem({ birthDate, role }: NewProfile, today: Day): AccountRefusal | null {
  if (!isPlausibleBirthDate(birthDate, today)) return 'birthDateNotValid';
  return role === 'coach' && isMinorOn(birthDate, today) ? 'coachMustBeAdult' : null;
}

export const accountCalls = {
  completeProfile: { input: newProfileSchema, output: z.void() },
  serverTime: { input: z.object({}), output: field.instant },
};
