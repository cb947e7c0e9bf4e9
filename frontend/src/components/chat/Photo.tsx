import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import type { Loadable } from '../../types/loadable';
import { Icon, Sheet, Text, Touchable } from '../ui';

/** Keeps its shape while it loads, so that a list does not jump, and opens uncropped on a tap. */
export function Photo({ url, label }: { url: Loadable<string>; label: string }): ReactNode {
  const { t } = useTranslation('chat');
  const [open, setOpen] = useState(false);
  const [broken, setBroken] = useState(false);
  const uri = url.data;

  function retry(): void {
    setBroken(false);
    url.retry();
  }

  if (broken || (!uri && url.error)) {
    return (
      <Touchable onPress={retry} style={[styles.frame, styles.failed]}>
        <Icon name="image-outline" size={28} />
        <Text variant="small" ink="secondary" center>
          {t('photo.failed')}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpen(true)} style={styles.frame}>
        {!!uri && <Image aria-hidden source={{ uri }} onError={() => setBroken(true)} style={styles.fill} />}
      </Touchable>
      {open && !!uri && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={styles.fill} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: corners.control, backgroundColor: colors.raised },
  failed: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  fill: { flex: 1 },
});
