import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLeftOut, type PastedLine } from '@fifthset/domain/text';
import { colors, corners, spacing, tones } from '../../constants/theme';
import { Menu, Notice, Row, Stack, Text, Touchable, type MenuItem } from '../ui';
import { describeFlag, describeMeaning } from './lineWords';

interface Props extends PropsWithChildren {
  line: PastedLine;
  actions: (MenuItem | false)[];
  onEdit: () => void;
}

/** A line as it was written, with what was understood beside it, or under it where there is no room. */
export function PastedLineCard({ line, actions, onEdit, children }: Props): ReactNode {
  const { t } = useTranslation('planText');
  const { text, meanings, entries, flag } = line;
  const name = t('line.name', { line: line.line });
  const outcome = entries.length > 0 ? t('line.keptAsCue') : isLeftOut(line) ? t('line.leftOut') : undefined;

  return (
    <View role="group" aria-label={name} style={[styles.card, flag && styles.flagged]}>
      <Row gap="none" top style={styles.half}>
        <Touchable accessibilityHint={t('line.edit')} onPress={onEdit} style={styles.source}>
          <Text variant="smallStrong" ink={flag ? 'caution' : 'secondary'}>
            {line.line}
          </Text>
          <Text variant="small" ink="secondary" numberOfLines={8} grow>
            {text.trim().replace(/\t+/g, ' | ')}
          </Text>
        </Touchable>
        <Menu title={name} label={t('line.options', { line: line.line })} items={actions} />
      </Row>
      <Stack gap="sm" style={[styles.half, styles.reading]}>
        {meanings.map(
          (meaning, index) =>
            meaning.kind !== 'exercise' && (
              <Text key={index} variant={meaning.kind === 'day' ? 'heading' : 'body'}>
                {describeMeaning(meaning)}
              </Text>
            ),
        )}
        {children}
        {flag && <Notice tone="caution" text={describeFlag(flag)} detail={outcome} />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  flagged: { borderColor: tones.caution.fill },
  half: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  source: { flex: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingRight: 0 },
  reading: { padding: spacing.md, backgroundColor: colors.card },
});
