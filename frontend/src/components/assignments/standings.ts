import type { Standing } from '@fifthset/domain';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui';

export const STANDING_LOOKS: Record<Standing, { icon: IconName; tone: Tone }> = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  partly: { icon: 'contrast', tone: 'caution' },
  missed: { icon: 'close-circle', tone: 'danger' },
  skipped: { icon: 'play-skip-forward', tone: 'info' },
  upcoming: { icon: 'ellipse-outline', tone: 'neutral' },
};
