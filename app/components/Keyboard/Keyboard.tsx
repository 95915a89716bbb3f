import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room between the caret and the keyboard, for a form's footer. */
const FOOTER_ROOM = 120;

interface Props {
  children: ReactNode;
}

/** Shrinks to the space above the keyboard. Edge-to-edge Android doesn't resize the window for it. */
export function AboveKeyboard({ children }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls to keep the focused field in view. */
export function FieldScroller({ children }: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_ROOM}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.padded}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Rides on top of the keyboard. */
export function OnKeyboard({ children }: Props): ReactElement {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>{children}</KeyboardStickyView>;
}
