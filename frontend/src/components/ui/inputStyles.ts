import { StyleSheet } from 'react-native';
import { colors, corners, sizes, spacing, tones } from '../../constants/theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: corners.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.screen,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.danger.fill },
});
