import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stars: { flexDirection: 'row', gap: 1 },
  review: { gap: 4, paddingVertical: 12 },
});
