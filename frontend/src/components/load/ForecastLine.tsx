import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FORECAST_DAYS, formatRatio, type AthleteForecast } from '@fifthset/domain';
import { formatDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Row, Stack, Text } from '../ui';
import { BandBadge } from './BandBadge';
import { formatLoad } from './bands';

/** What a plan would do to one athlete: the peak's band, and the peak with and without the plan. */
export function ForecastLine({ forecast }: { forecast: AthleteForecast }): ReactNode {
  const { t } = useTranslation('load');
  const { withPlan, without, addsLoad, pushedUp, weeks } = forecast;

  function sentence(): string {
    if (!withPlan) return t('forecast.weeks', { totals: joinFacts(...weeks.map(formatLoad)) });

    const peak = { ratio: formatRatio(withPlan.ratio), day: formatDay(withPlan.day, 'long') };
    if (!addsLoad) return t('forecast.unchanged', { ...peak, days: FORECAST_DAYS });
    if (!without) return t('forecast.afterBreak', peak);
    if (without.ratio === withPlan.ratio) return t('forecast.eitherWay', peak);
    return t('forecast.withPlan', { ...peak, without: formatRatio(without.ratio) });
  }

  return (
    <Stack gap="xs">
      <Row>
        <BandBadge band={withPlan?.band ?? 'insufficient'} />
      </Row>
      <Text variant="small" ink={pushedUp ? 'main' : 'secondary'}>
        {sentence()}
      </Text>
    </Stack>
  );
}
