import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day, PersonalBest } from '@fifthset/domain';
import { formatRelativeDay } from '../../utils/dates';
import { formatMetric } from '../../utils/metrics';
import { formatSet } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { ListRow, RowGroup, Section, Text } from '../ui';

interface Props {
  bests: readonly PersonalBest[];
  today: Day;
  onOpen: (sessionId: string) => void;
}

export function PersonalBests({ bests, today, onOpen }: Props): ReactNode {
  const { t } = useTranslation('progress');

  return (
    <Section title={t('bests.title')}>
      <RowGroup>
        {bests.map(({ metric, value, set, date, sessionId }) => {
          const shown = formatMetric(metric, value);
          const source = set && formatSet(set);
          return (
            <ListRow
              key={metric}
              icon="trophy-outline"
              title={t(`metrics.${metric}`)}
              detail={joinFacts(source !== shown && source, formatRelativeDay(date, today))}
              trailing={<Text variant="heading">{shown}</Text>}
              chevron={false}
              onPress={() => onOpen(sessionId)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
