import { isGuardianOf, isMemberOf, isMinor } from '../account/permissions';
import type { Access } from '../account/records';
import type { Conversation } from './records';

function isSafeWith(person: Access, other: Access, now: number): boolean {
  if (!isMinor(person, now)) return true;
  return person.guardianIds.length > 0 && (isMinor(other, now) || person.coachIds.includes(other.id));
}

export function areTeammates(a: Access, b: Access): boolean {
  return a.teamIds.some((teamId) => isMemberOf(b, teamId));
}

/** Teammates may, but the only adults who reach a minor are her guardians and coaches. The rules say the same. */
export function mayTalkDirectly(a: Access, b: Access, now: number): boolean {
  if (isGuardianOf(a.id, b, now) || isGuardianOf(b.id, a, now)) return true;
  return areTeammates(a, b) && isSafeWith(a, b, now) && isSafeWith(b, a, now);
}

/** A minor answers her coach, but only the coach can begin. */
export function mayBeginTalking(caller: Access, other: Access, now: number): boolean {
  return !isMinor(caller, now) || isMinor(other, now) || isGuardianOf(other.id, caller, now);
}

export type Participants = Pick<Conversation, 'memberIds' | 'guardianIds' | 'wardIds' | 'frozen' | 'reviewAt'>;

/** Who is in a conversation now, given the access of the team's members or of the people who were chosen for it. */
export function participantsOf(
  { type, teamId }: Pick<Conversation, 'type' | 'teamId'>,
  candidates: readonly Access[],
  now: number,
): Participants {
  const members = candidates.filter(
    (person) => !teamId || (isMemberOf(person, teamId) && (!isMinor(person, now) || person.guardianIds.length > 0)),
  );
  const minors = members.filter((member) => isMinor(member, now)).sort((a, b) => b.adultAt - a.adultAt);

  const wardIds: Participants['wardIds'] = {};
  for (const minor of minors) {
    for (const guardianId of minor.guardianIds) (wardIds[guardianId] ??= []).push(minor.id);
  }

  // A group that has shrunk to two is a direct conversation in all but name.
  const [first, second, third] = members;
  const open = type === 'team' || third || (first && second && mayTalkDirectly(first, second, now));

  return {
    memberIds: members.map(({ id }) => id),
    guardianIds: Object.keys(wardIds),
    wardIds,
    frozen: !open,
    reviewAt: minors.at(-1)?.adultAt ?? null,
  };
}
