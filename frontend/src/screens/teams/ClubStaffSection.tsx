import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compareNames, groupBy, unique, type Club, type Membership, type Query } from '@fifthset/domain';
import { Avatar, ListRow, Menu, QueryView, RowGroup, Section, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDocumentUnion } from '../../hooks/useDocuments';
import { joinFacts } from '../../utils/text';

interface StaffMember {
  userId: string;
  name: string;
  admin: boolean;
  teamNames: string[];
}

function staffOf({ adminIds, adminNames }: Club, coaches: readonly Membership[]): StaffMember[] {
  const byCoach = groupBy(coaches, ({ userId }) => userId);

  return unique([...adminIds, ...byCoach.keys()])
    .map((userId) => {
      const coached = byCoach.get(userId) ?? [];
      const name = adminNames[userId] ?? coached[0]?.userName ?? '';
      return { userId, name, admin: adminIds.includes(userId), teamNames: coached.map(({ teamName }) => teamName) };
    })
    .sort((a, b) => compareNames(a.name, b.name));
}

const changeFor = ({ admin }: StaffMember): 'club.demote' | 'club.promote' => (admin ? 'club.demote' : 'club.promote');

export function ClubStaffSection({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const coaches = useDocumentUnion(
    'memberships',
    club.teamIds.map((id): Query<'memberships'> => ({
      where: [
        ['teamId', '==', id],
        ['role', '==', 'coach'],
        ['status', '==', 'active'],
      ],
    })),
  );

  const toggleAdmin = useConfirmedAction(
    (person: StaffMember) => ({
      ...t(changeFor(person), { name: person.name, returnObjects: true }),
      destructive: person.admin,
    }),
    async ({ userId, admin }) => {
      await call('setClubAdmin', { clubId: club.id, userId, admin: !admin });
      if (userId === user.id) navigation.goBack();
    },
  );

  return (
    <Section title={t('club.staff')}>
      <QueryView query={coaches} skeleton={[120]} compact>
        {(found) => (
          <RowGroup>
            {staffOf(club, found).map((person) => (
              <ListRow
                key={person.userId}
                leading={<Avatar name={person.name} />}
                title={person.name}
                detail={joinFacts(person.admin && t('roles.admin'), ...person.teamNames)}
                control={
                  <Menu
                    label={t('club.optionsFor', { name: person.name })}
                    title={person.name}
                    items={[
                      {
                        label: t(`${changeFor(person)}.confirm`),
                        icon: 'shield-outline',
                        onPress: () => toggleAdmin.run(person),
                      },
                    ]}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <Text variant="small" ink="secondary">
        {t('club.staffHelp')}
      </Text>
    </Section>
  );
}
