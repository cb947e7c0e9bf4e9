import { BODY_REGIONS, isBodyRegion, isSeverePain, type PainBrief } from '@fifthset/domain';
import { i18n } from '../../i18n';
import { joinFacts } from '../../utils/text';

const PLACES_NAMED = 2;

const t = i18n.getFixedT(null, 'wellness');

/** Rules accept any short text as a region, so one from a newer release still gets a name. */
export function regionName(region: string): string {
  return t(isBodyRegion(region) ? `regions.${region}` : 'regions.other');
}

/** `Left knee, back`. The side is named only for a region that has both. */
export function placeName({ region, side }: Pick<PainBrief, 'region' | 'side'>): string {
  const hasBoth = Object.values<readonly string[]>(BODY_REGIONS).every((regions) => regions.includes(region));
  return hasBoth ? t(`pain.places.${side}`, { region: regionName(region) }) : regionName(region);
}

/** `Left knee 7/10 · Lower back 3/10 · 2 more`. */
export function describePlaces(worstFirst: readonly PainBrief[]): string {
  const named = worstFirst.slice(0, PLACES_NAMED);
  return joinFacts(
    ...named.map(({ region, intensity }) => t('brief.place', { region: regionName(region), value: intensity })),
    worstFirst.length > named.length && t('brief.more', { count: worstFirst.length - named.length }),
  );
}

export function painTone(intensity: number): 'danger' | 'caution' {
  return isSeverePain(intensity) ? 'danger' : 'caution';
}
