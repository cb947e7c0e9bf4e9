import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { getsPlan, searchPeople, targetWithAthleteToggled, targetWithTeamToggled, type Team } from '@fifthset/domain';
import {
  Avatar,
  CheckRow,
  EmptyState,
  IconTile,
  RowGroup,
  SearchInput,
  Section,
  Stack,
  Text,
  useContentStyle,
} from '../../components/ui';
import type { AssignDraft } from '../../hooks/assignments/useAssignDraft';
import { useSelfAsAthlete } from '../../hooks/assignments/useAthletes';
import type { Athlete } from '../../types/assignments';
import { joinFacts } from '../../utils/text';

const SEARCH_FROM = 12;

interface Props {
  draft: AssignDraft;
  teams: Team[];
  athletes: Athlete[];
}

export function AssignWho({ draft: { target, setTarget, recipients }, teams, athletes }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const self = useSelfAsAthlete();
  const [search, setSearch] = useState('');
  const teamName = (teamId: string | null): string | undefined => teams.find(({ id }) => id === teamId)?.name;

  const header = (
    <Stack gap="lg">
      <Section title={t('who.teams')}>
        <RowGroup>
          {teams.map(({ id, name, parentTeamId }) => (
            <CheckRow
              key={id}
              leading={
                <IconTile
                  name={parentTeamId ? 'git-branch-outline' : 'people'}
                  tone={parentTeamId ? 'neutral' : 'accent'}
                />
              }
              title={name}
              detail={joinFacts(
                teamName(parentTeamId),
                t('athletes', { count: athletes.filter(({ teamIds }) => teamIds.includes(id)).length }),
              )}
              value={target.teamIds.includes(id)}
              onChange={() => setTarget(targetWithTeamToggled(target, id, athletes))}
            />
          ))}
        </RowGroup>
        <Text variant="small" ink="secondary">
          {t('who.joiners')}
        </Text>
      </Section>
      <Section title={t('who.athletes', { count: recipients.length })}>
        {athletes.length >= SEARCH_FROM && <SearchInput label={t('who.search')} value={search} onChange={setSearch} />}
      </Section>
    </Stack>
  );

  return (
    <FlatList
      data={searchPeople([...athletes, self], search)}
      keyExtractor={({ id }) => id}
      renderItem={({ item: athlete }) => (
        <CheckRow
          leading={<Avatar name={athlete.name} />}
          title={athlete === self ? t('myself') : athlete.name}
          detail={joinFacts(...athlete.teamIds.map(teamName))}
          value={getsPlan(target, athlete)}
          onChange={() => setTarget(targetWithAthleteToggled(target, athlete))}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="search" title={t('who.noMatch')} text={t('who.noMatchHelp')} />}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle('xxs')}
    />
  );
}
