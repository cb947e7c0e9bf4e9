import { isBodyRegion, isSeverePain } from '@fifthset/domain';
import { i18n } from '../../i18n';

/** Rules accept any short text as a region, so one from a newer release still gets a name. */
export function regionName(region: string): string {
  return i18n.t(isBodyRegion(region) ? `regions.${region}` : 'regions.other', { ns: 'wellness' });
}

export function painTone(intensity: number): 'danger' | 'caution' {
  return isSeverePain(intensity) ? 'danger' : 'caution';
}
