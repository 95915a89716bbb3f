import type { ComponentProps, ReactElement } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './Touch.styles';

export interface TouchProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed or disabled. */
export function Touch({ style, onPress, ...rest }: TouchProps): ReactElement {
  // In a browser, only buttons hear the space bar by themselves.
  function pressOnSpace(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      {...(Platform.OS === 'web' && rest.role && rest.role !== 'button' && { onKeyDown: pressOnSpace })}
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
