import { nameCopy, refreshOnRename } from '../account/nameCopies';
import type { Area } from '../server/area';
import { sweep } from './comingOfAge';
import { erase } from './erase';
import { acceptGuardianInvite, decideMembership, inviteGuardian, revokeGuardianLink, shareHealth } from './handlers';

export const guardians = {
  handlers: { inviteGuardian, acceptGuardianInvite, revokeGuardianLink, shareHealth, decideMembership },
  reactions: {
    users: refreshOnRename(
      nameCopy(
        'guardianLinks',
        (id) => ['minorId', '==', id],
        (minorName) => ({ minorName }),
      ),
      nameCopy(
        'guardianLinks',
        (id) => ['guardianId', '==', id],
        (guardianName) => ({ guardianName }),
      ),
    ),
  },
  sweep,
  erase,
} satisfies Area;
