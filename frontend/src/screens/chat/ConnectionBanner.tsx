import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, useContentStyle } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Stays above a live list, however far that is scrolled, for as long as the list is not being updated. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const column = useContentStyle();
  if (useIsOnline()) return null;

  return (
    <View style={[column, styles.banner]}>
      <Notice tone="caution" icon="cloud-offline-outline" text={t('failure.offline')} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { flexGrow: 0, paddingTop: 0, paddingBottom: spacing.xs } });
