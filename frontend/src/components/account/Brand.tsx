import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/logo.png';
import { corners, spacing } from '../../constants/theme';
import { Stack, Text } from '../ui';

export function Brand(): ReactNode {
  const { t } = useTranslation(['account', 'common']);

  return (
    <Stack gap="sm" style={styles.brand}>
      <Image source={logo} alt="" style={styles.logo} />
      <Text role="heading" variant="display">
        {t('common:appName')}
      </Text>
      <Text ink="secondary" center>
        {t('welcome.tagline')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: spacing.xxl + spacing.lg, paddingBottom: spacing.lg },
  logo: { width: 96, height: 96, marginBottom: spacing.sm, borderRadius: corners.sheet },
});
