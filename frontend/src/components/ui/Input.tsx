import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';
import { Labelled, type LabelledProps } from './Labelled';

export interface InputProps extends LabelledProps, InputBoxProps {
  icon?: IconName;
  /** A control inside the box, at its end. */
  accessory?: ReactNode;
}

export function Input({ hideLabel, hint, error, grow, icon, accessory, ...box }: InputProps): ReactNode {
  return (
    <Labelled label={box.label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <View style={styles.frame}>
        <InputBox
          {...box}
          invalid={box.invalid ?? !!error}
          style={[icon && styles.afterIcon, !!accessory && styles.beforeAccessory, box.style]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  afterIcon: { paddingLeft: 40 },
  beforeAccessory: { paddingRight: sizes.control },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  accessory: { position: 'absolute', right: spacing.xxs },
});
