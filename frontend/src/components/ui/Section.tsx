import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'spokenLabel'>;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row>
        <Text role="heading" aria-level={2} variant="label" ink="secondary" grow>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="quiet" size="small" />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  // The action keeps its full touch height without pushing the title away from its content.
  action: { marginVertical: -spacing.sm },
});
