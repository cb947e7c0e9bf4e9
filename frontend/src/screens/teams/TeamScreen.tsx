import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isManagerOf, type Membership, type Team } from '@fifthset/domain';
import { MemberCard } from '../../components/teams/MemberCard';
import { MenuSheet, Notice, QueryList, RecordView, Screen, Section } from '../../components/ui';
import { useAccess } from '../../context/user';
import { allLoaded, mapLoadable } from '../../hooks/loadables';
import { useMembers } from '../../hooks/teams/useMembers';
import { useDocument } from '../../hooks/useDocuments';
import type { ScreenProps } from '../../types/routes';
import { InviteCard } from './InviteCard';
import { SubgroupSheet } from './SubgroupSheet';
import { SubgroupsSection } from './SubgroupsSection';
import { TeamMenu } from './TeamMenu';
import { TeamShortcuts } from './TeamShortcuts';
import { useMemberMenu } from './useMemberMenu';

const coachesFirst = (a: Membership, b: Membership): number => Number(b.role === 'coach') - Number(a.role === 'coach');

function TeamContent({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const access = useAccess();
  const menuFor = useMemberMenu();
  const [chosen, setChosen] = useState<Membership | null>(null);
  const [editing, setEditing] = useState(false);
  const manages = isManagerOf(access, team.id);
  const isSubgroup = team.parentTeamId !== null;

  const active = useMembers([team.id]);
  const members = mapLoadable(
    allLoaded({ active, pending: useMembers(manages && !isSubgroup ? [team.id] : [], 'pending_guardian') }),
    (found) => [...found.pending, ...found.active].sort(coachesFirst),
  );
  const edit = { label: t('common:edit'), spokenLabel: t('subgroups.edit'), onPress: () => setEditing(true) };

  return (
    <>
      <QueryList
        query={members}
        header={
          <>
            {team.coachIds.length === 0 && <Notice tone="caution" text={t('team.noCoach')} />}
            {manages && !isSubgroup && <InviteCard team={team} />}
            <TeamShortcuts teamId={team.id} />
            {!isSubgroup && <SubgroupsSection team={team} />}
            {active.data && (
              <Section
                title={t('members.count', { count: active.data.length })}
                action={manages && isSubgroup ? edit : undefined}
              />
            )}
          </>
        }
        empty={{
          icon: 'people-outline',
          title: t('members.empty'),
          text: t(isSubgroup ? 'subgroups.emptyHelp' : 'team.emptyHelp'),
        }}
        renderItem={(member) => (
          <MemberCard
            member={member}
            isSelf={member.userId === access.id}
            onPress={menuFor(member).length > 0 ? () => setChosen(member) : undefined}
          />
        )}
      />
      {chosen && <MenuSheet title={chosen.userName} items={menuFor(chosen)} onClose={() => setChosen(null)} />}
      {editing && <SubgroupSheet team={team} members={active.data} onClose={() => setEditing(false)} />}
    </>
  );
}

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation('teams');
  const query = useDocument('teams', route.params.teamId);
  const team = query.data;
  const club = useDocument('clubs', team?.clubId ?? null).data;
  const parent = useDocument('teams', team?.parentTeamId ?? null).data;

  return (
    <Screen
      title={team?.name ?? t('team.title')}
      subtitle={parent ? t('subgroups.of', { name: parent.name }) : club?.name}
      actions={team && <TeamMenu team={team} />}
      scroll={!team}
    >
      <RecordView query={query}>{(loaded) => <TeamContent team={loaded} />}</RecordView>
    </Screen>
  );
}
