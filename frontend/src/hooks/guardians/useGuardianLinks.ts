import type { GuardianLink } from '@fifthset/domain';
import { useSignedInUser } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { useEmailVerified } from '../account/useEmailVerified';
import { mapLoadable } from '../loadables';
import { useDocuments } from '../useDocuments';

/** A minor's guardians and open invites. */
export function useOwnGuardians(): Loadable<GuardianLink[]> {
  const { id } = useSignedInUser();
  return useDocuments(
    'guardianLinks',
    {
      where: [
        ['minorId', '==', id],
        ['status', 'in', ['invited', 'active']],
      ],
    },
    { keep: true },
  );
}

/** The minors whose guardian the user is. */
export function useWards(): Loadable<GuardianLink[]> {
  const { id } = useSignedInUser();
  return useDocuments(
    'guardianLinks',
    {
      where: [
        ['guardianId', '==', id],
        ['status', '==', 'active'],
      ],
    },
    { keep: true },
  );
}

/** The invites to the user's address. There are none to see until it is verified. */
export function useGuardianInvites(): Loadable<GuardianLink[]> {
  const { email } = useSignedInUser();
  const verified = useEmailVerified();
  const invites = useDocuments(
    'guardianLinks',
    verified.data
      ? {
          where: [
            ['guardianEmail', '==', email],
            ['status', '==', 'invited'],
          ],
        }
      : null,
  );
  return verified.data ? invites : mapLoadable(verified, () => []);
}
