import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';

/** The widths that a set's row and the headings above it share. */
export const setColumns = StyleSheet.create({
  edge: { width: sizes.touch },
  last: { flex: 1.2 },
  value: { flex: 1.1 },
  reps: { flex: 0.9 },
});
