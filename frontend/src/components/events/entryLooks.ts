import type { Tone } from '../../constants/theme';
import type { CalendarEntry } from '../../types/calendar';
import type { IconName } from '../ui';

export const ENTRY_LOOKS: Record<CalendarEntry['kind'], { name: IconName; tone: Tone }> = {
  training: { name: 'people-outline', tone: 'info' },
  game: { name: 'trophy-outline', tone: 'good' },
  other: { name: 'calendar-outline', tone: 'neutral' },
  workout: { name: 'barbell-outline', tone: 'accent' },
};
