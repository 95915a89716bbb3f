import { StyleSheet } from 'react-native';
import { colors, shadows, sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  table: { flex: 1, marginHorizontal: sizes.gutter, marginTop: 2, marginBottom: 16, zIndex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.gutter,
    paddingTop: 4,
    paddingBottom: 12,
  },
  round: {
    width: 54,
    height: 54,
    borderRadius: sizes.round,
    backgroundColor: colors.ground,
    boxShadow: shadows.floating,
  },
  undo: { borderRadius: sizes.round, backgroundColor: colors.fill },
  post: { marginLeft: 'auto', flexShrink: 1, borderRadius: sizes.round, boxShadow: shadows.floating },
  hint: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: 6,
    borderRadius: 12,
    backgroundColor: colors.charcoal,
  },
});
