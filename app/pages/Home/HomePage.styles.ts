import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  searchTarget: { flex: 1, justifyContent: 'center', marginLeft: 6, marginRight: 2 },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 10,
    borderRadius: 8,
    backgroundColor: colors.fill,
  },
  chips: { gap: 8, paddingHorizontal: sizes.gutter, paddingVertical: 6 },
});
