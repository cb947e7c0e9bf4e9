import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRatio, ratioTrend, workload, type Day, type LoadSummary } from '@fifthset/domain';
import { Avatar, Card, Icon, Row, Stack, Text } from '../ui';
import { WellnessBrief } from '../wellness/WellnessBrief';
import { BandBadge } from './BandBadge';
import { BandExplanation } from './BandExplanation';
import { BAND_TONES } from './bands';

const TREND_ICONS = { rising: 'trending-up', steady: 'arrow-forward', falling: 'trending-down' } as const;

interface Props {
  summary: LoadSummary;
  today: Day;
  onOpen: (athleteId: string) => void;
}

export const AthleteLoadRow = memo(function AthleteLoadRow({ summary, today, onOpen }: Props): ReactNode {
  const { t } = useTranslation('load');
  const { ratio, band } = workload(summary, today);
  const trend = ratioTrend(summary, today);

  return (
    <Card onPress={() => onOpen(summary.id)}>
      <Row gap="md">
        <Avatar name={summary.name} />
        <Stack gap="xxs" grow>
          <Row top>
            <Text variant="strong" grow>
              {summary.name}
            </Text>
            {ratio !== null && (
              <Text variant="heading" ink={BAND_TONES[band]}>
                {formatRatio(ratio)}
              </Text>
            )}
          </Row>
          <Row wrap>
            <BandBadge band={band} />
            {trend && (
              <Row gap="xs">
                <Icon name={TREND_ICONS[trend.direction]} size={16} />
                <Text variant="small" ink="secondary">
                  {t(`trend.${trend.direction}`, { from: formatRatio(trend.from) })}
                </Text>
              </Row>
            )}
          </Row>
        </Stack>
      </Row>
      <BandExplanation history={summary} today={today} />
      <WellnessBrief checkIn={summary.checkIn} recentPain={summary.recentPain} today={today} />
    </Card>
  );
});
