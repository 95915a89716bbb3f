import { StyleSheet } from 'react-native';
import { sizes } from '@/theme/theme';

export const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
