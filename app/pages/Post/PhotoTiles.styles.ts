import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    width: 82,
    height: 82,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.fill,
  },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  veil: { backgroundColor: colors.scrim },
  retry: { position: 'absolute', right: 0, bottom: 0, left: 0, backgroundColor: colors.danger },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 4 },
  removeDisc: { padding: 3, borderRadius: sizes.round, backgroundColor: colors.charcoal },
});
