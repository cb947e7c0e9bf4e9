import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import { Row } from '../ui';

export function StepDots({ steps, current }: { steps: readonly string[]; current: string }): ReactNode {
  const { t } = useTranslation('assignments');
  const position = steps.indexOf(current);

  return (
    <Row accessible role="img" aria-label={t('assign.step', { step: position + 1, steps: steps.length })} gap="xs">
      {steps.map((step, index) => (
        <View
          key={step}
          style={[styles.dot, index <= position && styles.reached, step === current && styles.current]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: corners.pill, backgroundColor: colors.outline },
  reached: { backgroundColor: colors.accent },
  current: { width: spacing.xl },
});
