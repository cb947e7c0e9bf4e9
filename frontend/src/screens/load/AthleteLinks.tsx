import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LINKS = [
  ['Schedule', 'calendar-outline'],
  ['History', 'time-outline'],
  ['Progress', 'trending-up'],
  ['PainReport', 'bandage-outline'],
] as const;

export function AthleteLinks({ athleteId }: { athleteId: string }): ReactNode {
  const { t } = useTranslation('load');
  const navigation = useAppNavigation();

  return (
    <Row style={styles.links}>
      {LINKS.map(([route, icon]) => (
        <Card key={route} onPress={() => navigation.navigate(route, { athleteId })} style={styles.link}>
          <Icon name={icon} size={22} ink="brand" />
          <Text variant="small" center>
            {t(`links.${route}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'stretch' },
  link: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 0, paddingVertical: spacing.md },
});
