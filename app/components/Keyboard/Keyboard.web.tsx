// The browser itself keeps the page and the focused field above the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '@/theme/theme';

export { Fragment as KeyboardProvider, Fragment as OnKeyboard } from 'react';

export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return <View style={layout.fill}>{children}</View>;
}

export function FieldScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.padded}>
      {children}
    </ScrollView>
  );
}
