import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { standingOf, type Assignment, type Day } from '@fifthset/domain';
import { formatDue, formatPlace } from '../../utils/assignments';
import { formatMinutes } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Card, Icon, Row, Stack, Text } from '../ui';
import { StandingBadge } from './StandingBadge';

interface Props {
  assignment: Assignment;
  today: Day;
  onPress: () => void;
}

export function AssignmentCard({ assignment, today, onPress }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const { workout, shownOn } = assignment;
  const standing = standingOf(assignment, today);
  const size = joinFacts(t('exercises', { count: workout.items.length }), formatMinutes(workout.plannedMin));

  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="xxs" grow>
          <Row>
            <Text variant="smallStrong" ink="brand">
              {formatDue(shownOn, today)}
            </Text>
            {standing !== 'upcoming' && <StandingBadge standing={standing} />}
          </Row>
          <Text variant="strong">{workout.name}</Text>
          {[formatPlace(assignment), size].filter(Boolean).map((line) => (
            <Text key={line} variant="small" ink="secondary">
              {line}
            </Text>
          ))}
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
