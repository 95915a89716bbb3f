import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '@/theme/theme';
import { AboveKeyboard } from '../Keyboard/Keyboard';
import { BottomBar } from './Screen';

interface Props {
  children: ReactNode;
  /** Stays in view under the fields, above the keyboard. */
  footer?: ReactNode;
}

export function FormBody({ children, footer }: Props): ReactElement {
  return (
    <AboveKeyboard>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.padded}>
        {children}
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </AboveKeyboard>
  );
}
