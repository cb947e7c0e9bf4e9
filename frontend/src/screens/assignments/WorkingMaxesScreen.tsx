import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamChips } from '../../components/teams/TeamChips';
import { PendingScreen, Screen } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useTeams } from '../../hooks/teams/useTeams';
import type { Lift, MaxEntry } from '../../types/assignments';
import type { ScreenProps } from '../../types/routes';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { OwnMaxes, TeamMaxes } from './MaxLists';
import { MaxSheet } from './MaxSheet';

export function WorkingMaxesScreen({ route }: ScreenProps<'WorkingMaxes'>): ReactNode {
  const { t } = useTranslation('assignments');
  // Null is the user's own.
  const [teamId, setTeamId] = useState<string | null | undefined>(route.params?.teamId);
  const [added, setAdded] = useState<Lift[]>([]);
  const [picking, setPicking] = useState(false);
  const [editing, setEditing] = useState<MaxEntry | null>(null);
  const coached = useTeams(useAccess().coachTeamIds);
  const teams = coached.data;
  if (!teams) return <PendingScreen title={t('maxes.title')} query={coached} />;

  const team = teamId === null ? undefined : (teams.find(({ id }) => id === teamId) ?? teams[0]);
  const chips = (
    <TeamChips teams={teams} other={t('myself')} value={team?.id} onChange={(id) => setTeamId(id ?? null)} />
  );
  const list = { added, chips, onEdit: setEditing };

  return (
    <Screen
      title={t('maxes.title')}
      scroll={false}
      wide={!!team}
      add={{ label: t('maxes.add'), onPress: () => setPicking(true) }}
    >
      {team ? <TeamMaxes key={`${team.id} ${added.length}`} team={team} {...list} /> : <OwnMaxes {...list} />}
      {picking && (
        <ExercisePicker
          multiple
          onPick={(picked) => setAdded([...picked, ...added])}
          onClose={() => setPicking(false)}
        />
      )}
      {editing && <MaxSheet entry={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
