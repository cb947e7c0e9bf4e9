import { daysUntilRatio, workload, type Band, type Day, type LoadHistory } from '@fifthset/domain';
import type { Tone } from '../../constants/theme';
import { i18n } from '../../i18n';
import { formatNumber, formatShare } from '../../utils/numbers';

const t = i18n.getFixedT(null, 'load');

export const BAND_TONES: Record<Band, Tone> = {
  insufficient: 'neutral',
  low: 'info',
  optimal: 'good',
  caution: 'caution',
  high: 'danger',
};

/** A quarter of a 28-day sum has decimals that mean nothing. */
export function formatLoad(load: number): string {
  return formatNumber(Math.round(load));
}

/** The plain sentence that goes with a band. */
export function explainBand(history: LoadHistory, today: Day): string {
  const { acute, chronic, ratio } = workload(history, today);
  const loads = { acute: formatLoad(acute), chronic: formatLoad(chronic) };

  if (ratio === null) {
    const count = daysUntilRatio(history, today);
    if (count === null) return t('sentence.nothingYet');
    return count > 0 ? t('sentence.waiting', { ...loads, count }) : t('sentence.nothingLately');
  }

  if (acute === 0) return t('sentence.rested', loads);
  const share = formatShare(Math.abs(ratio - 1));
  if (share === formatShare(0)) return t('sentence.level', loads);
  return t(ratio > 1 ? 'sentence.above' : 'sentence.below', { ...loads, share });
}
