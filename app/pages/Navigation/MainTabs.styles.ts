import { StyleSheet } from 'react-native';
import { colors } from '@/theme/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.ground,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 6 },
  count: { position: 'absolute', top: 3, left: '54%' },
});
