import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import { formatCount } from '../../utils/chat';
import { Text } from '../ui';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('chat');
  const shown = formatCount(count);

  return (
    <View role="img" aria-label={t('unread', { count, shown })} style={styles.badge}>
      <Text variant="smallStrong" ink="onFill" center>
        {shown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: corners.pill,
    backgroundColor: colors.accent,
  },
});
