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

  const setRole = useConfirmedAction(
    ({ userName: name }: Membership, role: 'athlete' | 'coach') => ({
      ...t(`members.make.${role}`, { name, returnObjects: true }),
      destructive: false,
    }),
    ({ teamId, userId }, role) => call('setMemberRole', { teamId, userId, role }),
  );
  const remove = useConfirmedAction(
    ({ userName }: Membership) => t('members.remove', { name: userName, returnObjects: true }),
    ({ teamId, userId }) => call('removeMember', { teamId, userId }),
  );

  return (member) => {
    const { teamId, userId } = member;
    const active = member.status === 'active';
    const approvedMinor = member.approverId !== null;
    const coaches = active && isCoachOf(access, teamId) && member.role === 'athlete';
    const isPeer = active && isMemberOf(access, teamId) && minor === approvedMinor;
    // Who is in a subgroup is changed by editing it.
    const manages = isManagerOf(access, teamId) && member.parentTeamId === null;

    const toRole = (role: 'athlete' | 'coach'): MenuItem => ({
      label: t(`members.make.${role}.confirm`),
      icon: 'swap-horizontal-outline',
      onPress: () => setRole.run(member, role),
    });
    if (userId === access.id) return manages ? [toRole(member.role === 'coach' ? 'athlete' : 'coach')] : [];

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
      manages && active && !approvedMinor && member.role === 'athlete' && toRole('coach'),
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
