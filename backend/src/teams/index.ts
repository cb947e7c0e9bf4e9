import { nameCopy, refreshOnRename } from '../account/nameCopies';
import type { Area } from '../server/area';
import { createClub, deleteClub, renameClub, setClubAdmin } from './clubs';
import { erase } from './erase';
import { regenerateCode } from './invites';
import { joinTeam, previewInvite } from './joining';
import { leaveTeam, removeMember, setMemberRole } from './membership';
import { createSubgroup, editSubgroup } from './subgroups';
import { createTeam, deleteTeam, moveTeam, renameTeam } from './teams';

export const teams = {
  handlers: {
    createClub,
    renameClub,
    deleteClub,
    setClubAdmin,
    createTeam,
    renameTeam,
    moveTeam,
    deleteTeam,
    createSubgroup,
    editSubgroup,
    regenerateCode,
    previewInvite,
    joinTeam,
    leaveTeam,
    removeMember,
    setMemberRole,
  },
  reactions: {
    users: refreshOnRename(
      nameCopy(
        'memberships',
        (id) => ['userId', '==', id],
        (userName) => ({ userName }),
      ),
      nameCopy(
        'memberships',
        (id) => ['approverId', '==', id],
        (approverName) => ({ approverName }),
      ),
      nameCopy(
        'clubs',
        (id) => ['adminIds', 'array-contains', id],
        (name, { adminNames }, id) => ({ adminNames: { ...adminNames, [id]: name } }),
      ),
    ),
  },
  erase,
} satisfies Area;
