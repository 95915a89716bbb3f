import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 6 },
  tabHeader: { paddingLeft: sizes.gutter },
  side: { flexDirection: 'row', minWidth: sizes.target },
  centred: { alignItems: 'center' },
  bottomBar: {
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.ground,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 6,
    backgroundColor: colors.charcoal,
  },
  bannerFailed: { backgroundColor: colors.danger },
});
