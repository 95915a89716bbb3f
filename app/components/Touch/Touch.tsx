import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './Touch.styles';

export interface TouchProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed or disabled. */
export function Touch({ style, onPress, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
