import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes, spacing } from '../../constants/theme';
import { Card } from './Card';
import { ChoiceMark, Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Content {
  title: string;
  detail?: string;
  icon?: IconName;
  /** An avatar or tile, instead of `icon`. */
  leading?: ReactNode;
  /** A badge or figure at the end. Not a control: use `control`. */
  trailing?: ReactNode;
  destructive?: boolean;
}

function RowContent({ title, detail, icon, leading, trailing, destructive }: Content): ReactNode {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} ink={destructive ? 'danger' : 'brand'} />)}
      <Stack gap="none" grow>
        <Text variant="strong" ink={destructive ? 'danger' : 'main'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" ink="secondary">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing}
    </>
  );
}

interface ListRowProps extends Content {
  onPress?: () => void;
  /** A second control, beside the row's own tap area. It takes the chevron's place. */
  control?: ReactNode;
  chevron?: boolean;
}

export function ListRow({ onPress, control, chevron = !control, ...content }: ListRowProps): ReactNode {
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.row, styles.grow]}>
          <RowContent {...content} />
          {chevron && <Icon name="chevron-forward" size={18} />}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.grow]}>
          <RowContent {...content} />
        </View>
      )}
      {control}
    </Row>
  );
}

interface ToggleProps extends Content {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, so it is as easy to hit as any other row. */
function ToggleRow(props: ToggleProps & PropsWithChildren<{ role: 'checkbox' | 'radio' | 'switch' }>): ReactNode {
  const { role, value, onChange, disabled, children, ...content } = props;

  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      {children}
    </Touchable>
  );
}

/** One of several that can be ticked, or with `radio`, one of several that exclude each other. */
export function CheckRow({ radio, ...props }: ToggleProps & { radio?: boolean }): ReactNode {
  const role = radio ? 'radio' : 'checkbox';

  return (
    <ToggleRow role={role} {...props}>
      <ChoiceMark role={role} chosen={props.value} size={24} />
    </ToggleRow>
  );
}

export function SwitchRow(props: ToggleProps): ReactNode {
  return (
    <ToggleRow role="switch" {...props}>
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ToggleRow>
  );
}

/** Rows in one card, with a line between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.large,
    paddingVertical: spacing.sm,
  },
  grow: { flex: 1 },
  group: { gap: 0, paddingVertical: spacing.xxs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  track: { width: 50, padding: 3, borderRadius: corners.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: corners.pill, backgroundColor: colors.text },
});
