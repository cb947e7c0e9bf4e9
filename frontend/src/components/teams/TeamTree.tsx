import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isCoachOf, isMemberOf, type Access, type Team } from '@fifthset/domain';
import { Icon, IconTile, ListRow, RowGroup } from '../ui';

interface Props {
  teams: readonly Team[];
  access: Access;
  onOpen: (teamId: string) => void;
}

function roleIn(access: Access, teamId: string): 'coach' | 'athlete' | 'admin' {
  if (isCoachOf(access, teamId)) return 'coach';
  return isMemberOf(access, teamId) ? 'athlete' : 'admin';
}

/** A card for each team, with its subgroups under it. */
export function TeamTree({ teams, access, onOpen }: Props): ReactNode {
  const { t } = useTranslation('teams');
  const under = (parentId: string | null): Team[] => teams.filter(({ parentTeamId }) => parentTeamId === parentId);

  return under(null).map((team) => (
    <RowGroup key={team.id}>
      <ListRow
        leading={<IconTile name="people" />}
        title={team.name}
        detail={t(`yourRole.${roleIn(access, team.id)}`)}
        onPress={() => onOpen(team.id)}
      />
      {under(team.id).map(({ id, name }) => (
        <ListRow
          key={id}
          leading={
            <View style={styles.branch}>
              <Icon name="return-down-forward" />
            </View>
          }
          title={name}
          onPress={() => onOpen(id)}
        />
      ))}
    </RowGroup>
  ));
}

const styles = StyleSheet.create({ branch: { width: 40, alignItems: 'center' } });
