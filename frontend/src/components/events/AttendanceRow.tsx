import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  attended,
  markSchemaFor,
  type Attendance,
  type AttendanceMark,
  type Rsvp,
  type TeamEvent,
} from '@fifthset/domain';
import { colors, corners, sizes, spacing, tones } from '../../constants/theme';
import { problemWith } from '../../utils/errors';
import { formatMinutes } from '../../utils/sets';
import { Button, Card, NumberInput, Row, Stack, Text, Touchable } from '../ui';

const CHOICES = [
  { choice: 'present', tone: 'good' },
  { choice: 'late', tone: 'caution' },
  { choice: 'excused', tone: 'info' },
  { choice: 'absent', tone: 'danger' },
] as const;

interface Props extends AttendanceMark {
  event: TeamEvent;
  name: string;
  answer: Rsvp['answer'] | 'none';
  /** Before the event's day, nobody can be present or late. */
  early: boolean;
  onChange: (mark: AttendanceMark) => void;
}

export const AttendanceRow = memo(function AttendanceRow(props: Props): ReactNode {
  const { event, userId, name, answer, attendance, minutes, early, onChange } = props;
  const { t } = useTranslation('events');
  const [opened, setOpened] = useState(false);
  const partly = opened || minutes !== null;

  function choose(next: Attendance): void {
    if (!attended(next)) setOpened(false);
    onChange({ userId, attendance: next, minutes: attended(next) ? minutes : null });
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small" ink="secondary">
            {t(`answers.${answer}`)}
          </Text>
        </Stack>
        {attended(attendance) && !partly && (
          <Button
            variant="quiet"
            size="small"
            icon="create-outline"
            label={formatMinutes(event.durationMin)}
            spokenLabel={t('attendance.changeMinutes', { name })}
            onPress={() => setOpened(true)}
          />
        )}
      </Row>
      <Row role="radiogroup" aria-label={name} gap="xs">
        {CHOICES.map(({ choice, tone }) => {
          const chosen = choice === attendance;
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={chosen}
              disabled={early && attended(choice)}
              haptic="selection"
              onPress={() => choose(chosen ? 'unset' : choice)}
              style={[styles.choice, chosen && { backgroundColor: tones[tone].fill }]}
            >
              <Text variant="smallStrong" ink={chosen ? 'onFill' : 'main'} center>
                {t(`marks.${choice}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {attended(attendance) && partly && (
        <NumberInput
          label={t('event.minutes')}
          aria-label={t('attendance.minutes', { name })}
          placeholder={t('attendance.allMinutes', { count: event.durationMin })}
          autoFocus={opened}
          value={minutes}
          error={problemWith(markSchemaFor(event).shape.minutes, minutes)}
          onFocus={() => setOpened(true)}
          onChange={(typed) => onChange({ userId, attendance, minutes: typed })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  heading: { minHeight: sizes.touch },
  choice: { flexGrow: 1, justifyContent: 'center', borderRadius: corners.control, backgroundColor: colors.raised },
});
