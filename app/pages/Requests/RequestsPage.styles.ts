import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  group: { paddingHorizontal: sizes.gutter, paddingVertical: 10, backgroundColor: colors.fill },
  request: { gap: 6, paddingHorizontal: sizes.gutter, paddingTop: 14, paddingBottom: 10 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
