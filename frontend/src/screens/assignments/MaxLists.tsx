import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chunks, exercisesNeedingMax, type Team } from '@fifthset/domain';
import { Grid, GridRow, useColumnsThatFit } from '../../components/assignments/Grid';
import { MaxCell } from '../../components/assignments/MaxCell';
import { ListRow, Notice, Pager, QueryList, RowGroup, Text } from '../../components/ui';
import { useAcceptSuggestions } from '../../hooks/assignments/useAcceptSuggestions';
import { useCoachedAthletes, useSelfAsAthlete } from '../../hooks/assignments/useAthletes';
import { useTeamBatches } from '../../hooks/assignments/useBatches';
import { useLifts, useMaxGrid, type MaxRow } from '../../hooks/assignments/useMaxGrid';
import { useOpenAssignments } from '../../hooks/assignments/useOpenAssignments';
import { allLoaded, mapLoadable } from '../../hooks/loadables';
import type { Lift, MaxEntry } from '../../types/assignments';
import { formatDay } from '../../utils/dates';
import { formatKg } from '../../utils/sets';

const CELL_WIDTH = 76;

interface Props {
  /** Exercises that have just been picked, and may have no max yet. */
  added: Lift[];
  chips: ReactNode;
  onEdit: (entry: MaxEntry) => void;
}

function Suggestions({ rows = [] }: { rows: MaxRow[] | undefined }): ReactNode {
  const { t } = useTranslation('assignments');
  const accept = useAcceptSuggestions();
  const entries = rows.flatMap((row) => row.entries).filter(({ suggestion }) => suggestion);
  if (entries.length === 0) return null;

  return (
    <Notice
      tone="good"
      icon="trending-up"
      text={t('maxes.suggestions', { count: entries.length })}
      action={{ label: t('maxes.review'), busy: accept.busy, onPress: () => accept.run(entries) }}
    />
  );
}

export function TeamMaxes({ team, added, chips, onEdit }: Props & { team: Team }): ReactNode {
  const { t } = useTranslation('assignments');
  const athletes = useCoachedAthletes(team.id);
  const batches = useTeamBatches(team);
  const planned = exercisesNeedingMax(batches.data?.flatMap(({ plan }) => plan.items) ?? []);
  const pages = chunks(useLifts(athletes.data ?? [], [...added, ...planned]), useColumnsThatFit(CELL_WIDTH));
  const [turned, setPage] = useState(0);
  const page = Math.min(turned, pages.length - 1);
  const lifts = pages[page] ?? [];
  const grid = useMaxGrid(athletes.data ?? [], lifts);

  const header = (
    <>
      {chips}
      {pages.length > 1 && (
        <Pager
          title={t('maxes.page', { page: page + 1, pages: pages.length })}
          previous={{ label: t('maxes.previous'), disabled: page === 0, onPress: () => setPage(page - 1) }}
          next={{ label: t('maxes.next'), disabled: page === pages.length - 1, onPress: () => setPage(page + 1) }}
        />
      )}
      <Suggestions rows={grid.data} />
    </>
  );
  const headings = lifts.map(({ id, name }) => (
    <Text key={id} variant="smallStrong" ink="secondary" numberOfLines={3} center>
      {name}
    </Text>
  ));

  return (
    <Grid
      query={mapLoadable(allLoaded({ athletes, batches, grid }), (loaded) => (lifts.length > 0 ? loaded.grid : []))}
      header={header}
      onEndReached={grid.loadMore}
      headings={
        <GridRow
          name={
            <Text variant="label" ink="secondary">
              {t('maxes.inKg')}
            </Text>
          }
          cells={headings}
        />
      }
      renderRow={({ name, entries }) => (
        <GridRow
          name={<Text variant="smallStrong">{name}</Text>}
          cells={entries.map((entry) => (
            <MaxCell key={entry.lift.id} entry={entry} onPress={() => onEdit(entry)} />
          ))}
        />
      )}
      empty={
        athletes.data?.length === 0
          ? { icon: 'people-outline', title: t('preview.emptyTeam'), text: t('maxes.inviteFirst') }
          : { icon: 'barbell-outline', title: t('maxes.empty'), text: t('maxes.emptyHelp') }
      }
    />
  );
}

export function OwnMaxes({ added, chips, onEdit }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const athletes = [useSelfAsAthlete()];
  const planned = exercisesNeedingMax(useOpenAssignments().data?.flatMap(({ workout }) => workout.items) ?? []);
  const grid = useMaxGrid(athletes, useLifts(athletes, [...added, ...planned]));

  function describe({ max, suggestion }: MaxEntry): string {
    if (suggestion) return t('maxes.suggested', { weight: formatKg(suggestion.kg) });
    return max ? t(`maxes.setBy.${max.setBy}`, { day: formatDay(max.date, 'withYear') }) : t('maxes.none');
  }

  return (
    <QueryList
      query={mapLoadable(grid, ([own]) => own?.entries.map((entry) => ({ ...entry, id: entry.lift.id })) ?? [])}
      header={
        <>
          {chips}
          <Suggestions rows={grid.data} />
        </>
      }
      renderItem={(entry) => (
        <RowGroup>
          <ListRow
            title={entry.lift.name}
            detail={describe(entry)}
            trailing={entry.max && <Text variant="heading">{formatKg(entry.max.kg)}</Text>}
            onPress={() => onEdit(entry)}
          />
        </RowGroup>
      )}
      empty={{ icon: 'barbell-outline', title: t('maxes.empty'), text: t('maxes.emptyHelp') }}
    />
  );
}
