import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, shadows, sizes, spacing } from '../../constants/theme';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

const READ_MS = 3000;
const UNDO_MS = 6000;
/** Above the tallest thing that is pinned at the bottom, the rest bar. */
const CLEARANCE = 144;

interface Props {
  text: string;
  onUndo?: () => void;
  onHide: () => void;
}

export function Toast({ text, onUndo, onHide }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const covered = (Keyboard.isVisible() && Keyboard.metrics()?.height) || insets.bottom;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onHide, onUndo ? UNDO_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [text, onUndo, onHide]);

  function undo(): void {
    onHide();
    onUndo?.();
  }

  return (
    <View style={[styles.layer, { bottom: covered + CLEARANCE }]}>
      <Row role="status" style={[styles.toast, !onUndo && styles.passive]}>
        <Text grow>{text}</Text>
        {onUndo && <Button label={t('undo')} variant="quiet" size="small" onPress={undo} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
});
