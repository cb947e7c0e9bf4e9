import { useTranslation } from 'react-i18next';
import { isCoachOf, isManagerOf, isMemberOf, type Membership } from '@fifthset/domain';
import type { MenuItem } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import { useIsMinor } from '../../hooks/account/useIsMinor';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';

/** What the user can do about each member of a team. */
export function useMemberMenu(): (member: Membership) => MenuItem[] {
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const { navigate } = useAppNavigation();
  const access = useAccess();
  const minor = useIsMinor();
  const chat = useOpenChat();

  const otherRole = ({ role }: Membership): 'athlete' | 'coach' => (role === 'coach' ? 'athlete' : 'coach');
  const swapRole = useConfirmedAction(
    (member: Membership) => ({
      ...t(`members.make.${otherRole(member)}`, { name: member.userName, returnObjects: true }),
      destructive: false,
    }),
    (member) => call('setMemberRole', { teamId: member.teamId, userId: member.userId, role: otherRole(member) }),
  );
  const remove = useConfirmedAction(
    ({ userName }: Membership) => t('members.remove', { name: userName, returnObjects: true }),
    ({ teamId, userId }) => call('removeMember', { teamId, userId }),
  );

  return (member) => {
    const { teamId, userId } = member;
    if (userId === access.id) return [];

    const active = member.status === 'active';
    const approvedMinor = member.approverId !== null;
    const coaches = active && isCoachOf(access, teamId) && member.role === 'athlete';
    const isPeer = active && isMemberOf(access, teamId) && minor === approvedMinor;
    // Who is in a subgroup is changed by editing it.
    const manages = isManagerOf(access, teamId) && member.parentTeamId === null;

    const items: (MenuItem | false)[] = [
      coaches && {
        label: t('members.load'),
        icon: 'pulse-outline',
        onPress: () => navigate('AthleteLoad', { athleteId: userId }),
      },
      coaches && {
        label: t('members.schedule'),
        icon: 'calendar-outline',
        onPress: () => navigate('Schedule', { athleteId: userId }),
      },
      (coaches || isPeer) && {
        label: t('members.message'),
        icon: 'chatbubble-outline',
        onPress: () => chat.direct(userId),
      },
      manages &&
        active &&
        !approvedMinor && {
          label: t(`members.make.${otherRole(member)}.confirm`),
          icon: 'swap-horizontal-outline',
          onPress: () => swapRole.run(member),
        },
      manages && {
        label: t('members.remove.confirm'),
        icon: 'person-remove-outline',
        destructive: true,
        onPress: () => remove.run(member),
      },
    ];
    return items.filter((item) => item !== false);
  };
}
