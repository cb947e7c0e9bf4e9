import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recentPainOf, type Day } from '@fifthset/domain';
import { IconTile, ListRow, QueryView, RowGroup } from '../../components/ui';
import { ChartCard } from '../../components/ui/charts/ChartCard';
import { describePlaces, painTone } from '../../components/wellness/painWords';
import { WellnessChart } from '../../components/wellness/WellnessChart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecentCheckIns } from '../../hooks/wellness/useCheckIns';
import { usePainHistory } from '../../hooks/wellness/usePain';

export function WellnessTrendsSection({ athleteId, today }: { athleteId: string; today: Day }): ReactNode {
  const { t } = useTranslation('wellness');
  const navigation = useAppNavigation();
  const checkIns = useRecentCheckIns(athleteId, today);
  const { data: history } = usePainHistory(athleteId);
  const pain = recentPainOf(history ?? [], today);
  const [worst] = pain;

  return (
    <>
      <ChartCard title={t('trends.title')} explanation={t('trends.explanation')}>
        <QueryView query={checkIns} skeleton={[240]} compact>
          {(found) => <WellnessChart checkIns={found} />}
        </QueryView>
      </ChartCard>
      <RowGroup>
        <ListRow
          leading={<IconTile name="bandage-outline" tone={worst ? painTone(worst.intensity) : 'neutral'} />}
          title={t('pain.title')}
          detail={worst ? describePlaces(pain) : history && t('trends.noRecentPain')}
          onPress={() => navigation.navigate('PainReport', { athleteId })}
        />
      </RowGroup>
    </>
  );
}
