import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LibraryExercise } from '@fifthset/domain';
import type { PastedEntry } from '@fifthset/domain/text';
import { formatWeeklyStep } from '../../utils/plans';
import { formatSeconds, formatTargets } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Badge, Button, Row, Stack, Text } from '../ui';

interface Props {
  entry: PastedEntry;
  /** Its place in a superset, such as A1. */
  label: string | null | undefined;
  onMatch: (exercise: LibraryExercise) => void;
}

export function PastedExercise({ entry: { read, item, isNew, suggestion }, label, onMatch }: Props): ReactNode {
  const { t } = useTranslation('planText');

  return (
    <Stack gap="xxs">
      <Row>
        {!!label && <Badge label={label} tone="accent" />}
        <Text variant="strong" grow>
          {item.exercise.name}
        </Text>
        {isNew && <Badge label={t('line.new')} tone="info" />}
      </Row>
      <Text ink="accent">
        {joinFacts(
          formatTargets(item),
          read.restSec !== null && t('meanings.rest', { length: formatSeconds(read.restSec) }),
          item.weeklyStep && formatWeeklyStep(item.weeklyStep),
        )}
      </Text>
      {read.converted.length > 0 && (
        <Text variant="small" ink="info">
          {t('line.converted', { written: read.converted.join(', ') })}
        </Text>
      )}
      {!!read.cue && <Text variant="small">{t('meanings.quotedCue', { cue: read.cue })}</Text>}
      {suggestion && (
        <Row>
          <Button
            variant="quiet"
            size="small"
            icon="swap-horizontal"
            label={t('line.use', { name: suggestion.name })}
            onPress={() => onMatch(suggestion)}
          />
        </Row>
      )}
    </Stack>
  );
}
