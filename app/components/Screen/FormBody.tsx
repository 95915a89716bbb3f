import type { ReactElement, ReactNode } from 'react';
import { Button } from '../Button/Button';
import { FieldScroller, OnKeyboard } from '../Keyboard/Keyboard';
import { Problem } from '../Txt/Txt';
import { BottomBar } from './Screen';

interface Props {
  children: ReactNode;
  submitLabel: string;
  onSubmit: () => Promise<void>;
  /** What went wrong that has no field in sight. */
  problem: string | null;
}

/** Fields that scroll, over a button that stays in view. */
export function FormBody({ children, submitLabel, onSubmit, problem }: Props): ReactElement {
  return (
    <>
      <FieldScroller>{children}</FieldScroller>
      <OnKeyboard>
        <BottomBar>
          <Problem>{problem}</Problem>
          <Button label={submitLabel} onPress={onSubmit} />
        </BottomBar>
      </OnKeyboard>
    </>
  );
}
