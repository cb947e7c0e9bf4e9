import { Platform, StyleSheet } from 'react-native';

/** On web every view is a layer, and each tap is tested against them all. Nothing in a set's row overlaps. */
export const { unlayered } = StyleSheet.create({
  unlayered: Platform.select<object>({ web: { position: 'static', zIndex: 'auto' }, default: {} }),
});
