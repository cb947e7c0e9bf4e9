import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attendanceSchema, type AttendanceTally } from '@fifthset/domain';
import { formatShare } from '../../utils/numbers';
import { joinFacts } from '../../utils/text';
import { Card, ProgressBar, Row, Stack, Text } from '../ui';

const MARKS = attendanceSchema.exclude(['unset']).options;

/** The attendance of one athlete, or with `total`, of a whole team. */
export function TallyCard({
  name,
  tally,
  total,
}: {
  name: string;
  tally: AttendanceTally;
  total?: boolean;
}): ReactNode {
  const { t } = useTranslation('events');
  const counts = MARKS.map((mark) => tally[mark] > 0 && t(`stats.counts.${mark}`, { count: tally[mark] }));

  return (
    <Card tone={total ? 'accent' : undefined}>
      <Row gap="md">
        <Stack gap="none" grow>
          <Text variant={total ? 'heading' : 'strong'}>{name}</Text>
          <Text variant="small" ink={total ? 'accent' : 'secondary'}>
            {joinFacts(...counts) || t('stats.noMarks')}
          </Text>
        </Stack>
        {tally.share !== null && <Text variant={total ? 'display' : 'figure'}>{formatShare(tally.share)}</Text>}
      </Row>
      {tally.share !== null && <ProgressBar label={name} share={tally.share} />}
    </Card>
  );
}
