import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isLowRating,
  recentPainOf,
  WELLNESS_SCALES,
  type CheckInBrief,
  type Day,
  type PainBrief,
} from '@fifthset/domain';
import type { Ink } from '../../constants/theme';
import { joinFacts } from '../../utils/text';
import { Icon, Row, Stack, Text, type IconName } from '../ui';
import { describePlaces, painTone } from './painWords';

function Line({ icon, ink, text }: { icon: IconName; ink: Ink; text: string }): ReactNode {
  return (
    <Row top>
      <Icon name={icon} size={16} ink={ink} />
      <Text variant="small" ink={ink} grow>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  checkIn?: CheckInBrief | null;
  recentPain: readonly PainBrief[];
  /** In the athlete's zone. */
  today: Day;
}

/** Today's check-in and the last week's pain, a line each. Nothing when there is neither. */
export function WellnessBrief({ checkIn, recentPain, today }: Props): ReactNode {
  const { t } = useTranslation('wellness');
  const pain = recentPainOf(recentPain, today);
  const [worst] = pain;
  if (checkIn?.date !== today && !worst) return null;

  return (
    <Stack gap="xs">
      {checkIn?.date === today && (
        <Line
          icon="heart-outline"
          ink={WELLNESS_SCALES.some((scale) => isLowRating(checkIn[scale])) ? 'caution' : 'secondary'}
          text={joinFacts(
            ...WELLNESS_SCALES.map((scale) =>
              t('brief.rating', { scale: t(`scales.${scale}.short`), value: checkIn[scale] }),
            ),
          )}
        />
      )}
      {worst && (
        <Line
          icon="bandage-outline"
          ink={painTone(worst.intensity)}
          text={t('brief.pain', { places: describePlaces(pain) })}
        />
      )}
    </Stack>
  );
}
