import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, sizes, spacing, tones, type Tone } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

/** A tinted line within a screen: a state, a warning or a failure. */
export function Notice({ text, detail, tone = 'neutral', icon = ICONS[tone], action }: Props): ReactNode {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="md"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} ink={tone} />
      <Stack gap="none" grow>
        <Text variant={detail ? 'smallStrong' : 'small'}>{text}</Text>
        {!!detail && <Text variant="small">{detail}</Text>}
      </Stack>
      {action && <Button {...action} variant="secondary" size="small" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: corners.control,
  },
});
