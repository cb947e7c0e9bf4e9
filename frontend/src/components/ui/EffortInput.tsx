import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, corners, sizes, spacing } from '../../constants/theme';
import { Labelled, type LabelledProps } from './Labelled';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends LabelledProps {
  value: number | null | undefined;
  onChange: (value: number) => void;
}

/** The effort scale from 1 to 10 with its words, for session RPE and planned intensity alike. */
export function EffortInput({ value, onChange, ...labelled }: Props): ReactNode {
  const { t } = useTranslation('training');

  return (
    <Labelled {...labelled}>
      <Row role="radiogroup" aria-label={labelled.label} wrap>
        {t('effort.words', { returnObjects: true }).map((word, index) => {
          const effort = index + 1;
          const chosen = effort === value;
          return (
            <Touchable
              key={effort}
              role="radio"
              aria-label={t('effort.option', { value: effort, word })}
              aria-checked={chosen}
              haptic="selection"
              onPress={() => onChange(effort)}
              style={[styles.step, chosen && styles.chosen]}
            >
              <Text variant="heading" ink={chosen ? 'onFill' : 'main'} center style={styles.number}>
                {effort}
              </Text>
              <Text variant="small" ink={chosen ? 'onFill' : 'secondary'} grow>
                {word}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  step: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.sm,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  number: { minWidth: spacing.xl },
});
