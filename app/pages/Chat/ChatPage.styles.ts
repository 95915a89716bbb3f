import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'center' },
  // Large text or the keyboard must leave room for the messages.
  panel: { flexGrow: 0, flexShrink: 0, maxHeight: '42%' },
  pinned: { gap: 4, paddingHorizontal: sizes.gutter, paddingVertical: 6 },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    minHeight: sizes.target,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 4,
    backgroundColor: colors.accentWash,
  },
  bannerText: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minWidth: 0 },
  transcript: { paddingBottom: 8 },
  opening: { marginHorizontal: sizes.gutter, marginTop: 12 },
  day: { marginTop: 12, marginBottom: 6, textAlign: 'center' },
  newMessages: { position: 'absolute', bottom: 4, alignSelf: 'center' },
  composer: {
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  composerRow: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    maxHeight: 130,
    marginRight: 8,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 22,
    outlineColor: colors.accent,
    color: colors.text,
    backgroundColor: colors.fill,
  },
  send: { borderRadius: sizes.round, backgroundColor: colors.accent },
  attachment: {
    width: 64,
    height: 64,
    marginLeft: 8,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.fill,
  },
});
