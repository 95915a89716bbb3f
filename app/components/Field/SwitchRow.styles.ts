import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: sizes.round, backgroundColor: colors.outline },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: sizes.round, backgroundColor: colors.ground },
});
