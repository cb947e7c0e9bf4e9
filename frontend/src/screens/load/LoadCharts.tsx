import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, weekTotals, workloadSeries, type Day, type LoadSource } from '@fifthset/domain';
import { AcuteChronicCard } from '../../components/load/AcuteChronicCard';
import { DailyLoadCard } from '../../components/load/DailyLoadCard';
import { RatioCard } from '../../components/load/RatioCard';
import { WeeksCard } from '../../components/load/WeeksCard';
import { QueryView, Segmented } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { DEFAULT_WEEKS, useAthleteLoad } from '../../hooks/load/useAthleteLoad';
import { usePlannedLoad } from '../../hooks/load/usePlannedLoad';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const WEEK_CHOICES = [DEFAULT_WEEKS, 8, 12];

export function LoadCharts({ athleteId, today }: { athleteId: string; today: Day }): ReactNode {
  const { t } = useTranslation('load');
  const navigation = useAppNavigation();
  const own = useSignedInUser().id === athleteId;
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEKS);
  const query = useAthleteLoad(athleteId, today, weekCount);
  const planned = usePlannedLoad(athleteId);
  const from = addDays(today, 1 - weekCount * 7);

  function openerOf({ id, kind }: LoadSource): (() => void) | undefined {
    if (kind !== 'event') return () => navigation.navigate('Summary', { sessionId: id });
    // For a coach it may be another team's event.
    return own ? () => navigation.navigate('Event', { eventId: id }) : undefined;
  }

  return (
    <>
      <Segmented
        options={WEEK_CHOICES.map((weeks) => ({ value: weeks, label: t('range', { weeks }) }))}
        value={weekCount}
        onChange={setWeekCount}
      />
      <QueryView query={query} skeleton={[360, 360, 300]} compact>
        {(load) => {
          const past = workloadSeries(load, from, today);
          const weeks = weekTotals(load, weekCount);
          const hasRatio = past.some(({ ratio }) => ratio !== null);

          return (
            <>
              {hasRatio ? (
                <RatioCard load={load} past={past} planned={planned} />
              ) : (
                <WeeksCard weeks={weeks} of="load" />
              )}
              <DailyLoadCard load={load} from={from} openerOf={openerOf} />
              {hasRatio && <AcuteChronicCard past={past} />}
              <WeeksCard weeks={weeks} of="jumps" />
            </>
          );
        }}
      </QueryView>
    </>
  );
}
