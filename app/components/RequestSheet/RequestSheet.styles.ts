import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } });
