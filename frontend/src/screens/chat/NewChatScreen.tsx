import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { searchPeople } from '@fifthset/domain';
import { Avatar, IconTile, ListRow, QueryList, RowGroup, Screen, SearchInput } from '../../components/ui';
import { colors } from '../../constants/theme';
import { useAccess } from '../../context/user';
import { useContacts } from '../../hooks/chat/useContacts';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { mapLoadable } from '../../hooks/loadables';
import { useTeams } from '../../hooks/teams/useTeams';
import { joinFacts } from '../../utils/text';
import { NewGroupSheet } from './NewGroupSheet';

export function NewChatScreen(): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const openChat = useOpenChat('replace');
  const teams = useTeams(useAccess().teamIds).data?.filter(({ parentTeamId }) => !parentTeamId) ?? [];
  const [search, setSearch] = useState('');
  const [grouping, setGrouping] = useState(false);

  const contacts = mapLoadable(useContacts(), (all) => searchPeople(all, search));
  const absence = search.trim() ? 'noMatch' : 'nobody';

  return (
    <Screen
      title={t('new.title')}
      scroll={false}
      actions={openChat.busy && <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />}
    >
      <QueryList
        query={contacts}
        skeleton={[56, 56, 56, 56]}
        header={
          <>
            <SearchInput label={t('new.search')} value={search} onChange={setSearch} />
            {teams.length > 0 && !search && (
              <RowGroup>
                <ListRow
                  leading={<IconTile name="chatbubbles" />}
                  title={t('new.group')}
                  onPress={() => setGrouping(true)}
                />
              </RowGroup>
            )}
          </>
        }
        renderItem={({ id, name, role, teamNames }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            detail={joinFacts(role && t(`new.${role}`), ...teamNames)}
            onPress={() => openChat.direct(id)}
          />
        )}
        empty={{ icon: 'people-outline', title: t(`new.${absence}`), text: t(`new.${absence}Help`) }}
      />
      {grouping && <NewGroupSheet teams={teams} onClose={() => setGrouping(false)} />}
    </Screen>
  );
}
