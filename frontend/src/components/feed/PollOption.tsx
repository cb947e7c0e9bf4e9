import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PollResults } from '@fifthset/domain';
import { colors, corners, sizes, spacing, tones } from '../../constants/theme';
import { formatShare } from '../../utils/numbers';
import { ChoiceMark, Icon, Row, Text, Touchable } from '../ui';

interface Props {
  result: PollResults['options'][number];
  multi: boolean;
  chosen: boolean;
  /** Without it, only the result is shown. */
  onPress?: () => void;
}

export function PollOption({ result: { label, votes, share }, multi, chosen, onPress }: Props): ReactNode {
  const { t } = useTranslation('feed');
  const role = multi ? 'checkbox' : 'radio';
  const frame = {
    'aria-label': t('poll.result', { label, count: votes, share: formatShare(share) }),
    style: [styles.option, chosen && styles.chosen],
  };

  const content = (
    <>
      <View style={[styles.bar, { width: `${share * 100}%` }]} />
      <Row style={styles.content}>
        {onPress && <ChoiceMark role={role} chosen={chosen} />}
        <Text grow>{label}</Text>
        {!onPress && chosen && <Icon name="checkmark" ink="brand" />}
        <Text variant="smallStrong">{t('poll.tally', { votes, share: formatShare(share) })}</Text>
      </Row>
    </>
  );

  return onPress ? (
    <Touchable {...frame} role={role} aria-checked={chosen} haptic="selection" onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frame} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    overflow: 'hidden',
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.accent },
  bar: { position: 'absolute', top: 0, bottom: 0, backgroundColor: tones.accent.tint },
  content: { minHeight: sizes.touch, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
