import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { layout } from '@/theme/theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks to the space above the keyboard. Edge-to-edge Android doesn't resize the window for it. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
