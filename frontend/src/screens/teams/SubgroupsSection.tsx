import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isManagerOf, isMemberOf, type Team } from '@fifthset/domain';
import { ListRow, QueryView, RowGroup, Section, Text } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useTeams } from '../../hooks/teams/useTeams';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SubgroupSheet } from './SubgroupSheet';

/** All of a team's subgroups for its managers, and her own for an athlete. */
export function SubgroupsSection({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const navigation = useAppNavigation();
  const access = useAccess();
  const [creating, setCreating] = useState(false);
  const manages = isManagerOf(access, team.id);
  const ids = team.subgroupIds.filter((id) => manages || isMemberOf(access, id));
  const subgroups = useTeams(ids);
  if (!manages && ids.length === 0) return null;

  const add = { label: t('common:add'), spokenLabel: t('subgroups.new'), onPress: () => setCreating(true) };
  return (
    <Section title={t('subgroups.title')} action={manages ? { ...add, icon: 'add' } : undefined}>
      {ids.length === 0 ? (
        <Text variant="small" ink="secondary">
          {t('subgroups.about')}
        </Text>
      ) : (
        <QueryView query={subgroups} skeleton={[ids.length * 58]} compact>
          {(found) => (
            <RowGroup>
              {found.map(({ id, name }) => (
                <ListRow
                  key={id}
                  icon="people-outline"
                  title={name}
                  onPress={() => navigation.push('Team', { teamId: id })}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      )}
      {creating && <SubgroupSheet team={team} onClose={() => setCreating(false)} />}
    </Section>
  );
}
