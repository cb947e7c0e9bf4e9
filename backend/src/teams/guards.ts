import { isManagerOf, mayFoundTeams, Refusal, type Access, type User } from '@fifthset/domain';

export function requireManager(access: Access, teamId: string): void {
  if (!isManagerOf(access, teamId)) throw new Refusal('notAllowed');
}

export function requireClubAdmin(access: Access, clubId: string): void {
  if (!access.adminClubIds.includes(clubId)) throw new Refusal('notAllowed');
}

export function requireFounder(user: User, access: Access): void {
  if (!mayFoundTeams(user, access)) throw new Refusal('notAllowed');
}
