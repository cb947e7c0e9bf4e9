import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRatio } from '@fifthset/domain';
import { explainBand } from '../../components/load/bands';
import { IconTile, ListRow, Notice, QueryView, RowGroup, Section, Text } from '../../components/ui';
import { useCoachBoard } from '../../hooks/load/useCoachBoard';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const MOST_SHOWN = 3;

/** Never silent while it loads or has failed, which would read as all clear. */
export function FlaggedAthletesSection(): ReactNode {
  const { t } = useTranslation('load');
  const navigation = useAppNavigation();
  const board = useCoachBoard();
  if (!board.data)
    return (
      <QueryView query={board} skeleton={[140]} compact>
        {() => null}
      </QueryView>
    );

  const flagged = board.data.filter(({ band }) => band === 'high');
  if (flagged.length === 0) return board.data.length > 0 && <Notice tone="good" text={t('home.noneFlagged')} />;

  return (
    <Section
      title={t('bands.high')}
      action={{ label: t('alerts.title'), onPress: () => navigation.navigate('Alerts') }}
    >
      <RowGroup>
        {flagged.slice(0, MOST_SHOWN).map(({ id, summary, today, ratio }) => (
          <ListRow
            key={id}
            title={summary.name}
            detail={explainBand(summary, today)}
            leading={<IconTile name="warning-outline" tone="danger" />}
            trailing={
              <Text variant="heading" ink="danger">
                {ratio !== null && formatRatio(ratio)}
              </Text>
            }
            chevron={false}
            onPress={() => navigation.navigate('AthleteLoad', { athleteId: id })}
          />
        ))}
        {flagged.length > MOST_SHOWN && (
          <ListRow
            title={t('home.more', { athletes: flagged.length - MOST_SHOWN })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Load' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
