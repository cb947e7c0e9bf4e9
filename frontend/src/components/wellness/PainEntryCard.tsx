import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day, PainEntry } from '@fifthset/domain';
import { formatRelativeDay } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Badge, Card, Row, Stack, Text } from '../ui';
import { painTone, placeName } from './painWords';

export function PainEntryCard({
  entry,
  today,
  onPress,
}: {
  entry: PainEntry;
  today: Day;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation('wellness');
  const { kind, intensity, date, note } = entry;

  return (
    <Card onPress={onPress}>
      <Row top>
        <Stack gap="none" grow>
          <Text variant="strong">{placeName(entry)}</Text>
          <Text variant="small" ink="secondary">
            {joinFacts(formatRelativeDay(date, today), t(`pain.kinds.${kind}`))}
          </Text>
        </Stack>
        <Badge label={t('outOfTen', { value: intensity })} tone={painTone(intensity)} />
      </Row>
      {!!note && <Text>{note}</Text>}
    </Card>
  );
}
