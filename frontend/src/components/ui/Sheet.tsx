import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the content, for a long list. */
  tall?: boolean;
}

/** Rises over the screen for as long as it is rendered. */
export function Sheet({ title, onClose, footer, tall, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <SheetModal aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        {/* A sheet with a footer holds entries, which a stray tap beside it must not throw away. */}
        {!footer && (
          <View onStartShouldSetResponder={() => true} onResponderRelease={onClose} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={[styles.content, styles.tall]}>{children}</View>
          ) : (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: corners.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
