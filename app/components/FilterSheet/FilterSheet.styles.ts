import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', gap: 12 },
  count: { position: 'absolute', top: 0, right: 0 },
});
