import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 16 },
  strip: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
