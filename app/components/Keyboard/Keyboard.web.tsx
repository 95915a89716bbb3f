import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/theme';

export { Fragment as KeyboardProvider } from 'react';

/** The browser itself keeps the page above the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return <View style={layout.fill}>{children}</View>;
}
