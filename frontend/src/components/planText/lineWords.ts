import { MAX_ITEMS_PER_WORKOUT, MAX_PLAN_DAYS } from '@fifthset/domain';
import { MAX_PLAN_TEXT_KB, type LineFlag, type LineMeaning } from '@fifthset/domain/text';
import { i18n } from '../../i18n';
import { formatMinutes, formatSeconds } from '../../utils/sets';
import { joinFacts } from '../../utils/text';

const t = i18n.getFixedT(null, 'planText');

export function describeFlag({ reason, quote }: LineFlag): string {
  return t(`flags.${reason}`, { quote, limit: MAX_PLAN_TEXT_KB, days: MAX_PLAN_DAYS, items: MAX_ITEMS_PER_WORKOUT });
}

export function describeMeaning(meaning: Exclude<LineMeaning, { kind: 'exercise' }>): string {
  switch (meaning.kind) {
    case 'day':
      return joinFacts(
        t('meanings.day', { name: meaning.name }),
        meaning.plannedMin !== null && formatMinutes(meaning.plannedMin),
        meaning.plannedRpe !== null && t('meanings.effort', { value: meaning.plannedRpe }),
      );
    case 'title':
      return t('meanings.title', { name: meaning.name });
    case 'weeks':
      return t('meanings.weeks', { count: meaning.weeks });
    case 'lighterWeeks':
      return t('meanings.lighterWeeks', { weeks: meaning.weeks.join(', ') });
    case 'group':
      return meaning.rounds === null ? t('meanings.superset') : t('meanings.circuit', { count: meaning.rounds });
    case 'rest':
      return t(`meanings.restFor.${meaning.scope}`, { length: formatSeconds(meaning.restSec) });
    default:
      return t(`meanings.${meaning.kind}`);
  }
}
