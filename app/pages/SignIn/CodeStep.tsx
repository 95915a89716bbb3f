import { LIFETIMES, LIMITS, MINUTE } from '@campus/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Button } from '@/components/Button/Button';
import { Problem, Txt } from '@/components/Txt/Txt';
import { useNow } from '@/hooks/useNow';
import type { SignInFlow } from '@/hooks/useSignIn';
import { layout } from '@/theme/theme';
import { styles } from './SignInPage.styles';

type Props = SignInFlow & { sent: NonNullable<SignInFlow['sent']> };

export function CodeStep({
  form,
  sent,
  canRetry,
  isVerifying,
  typeCode,
  verify,
  requestCode,
  startOver,
}: Props): ReactElement {
  const secondsToResend = Math.floor((sent.resendAt - useNow(500)) / 1000);
  const { code } = form.values;
  const isComplete = code.length === LIMITS.codeLength;

  return (
    <>
      <Txt style={layout.textCentered}>
        Enter the code we sent to <Txt kind="strong">{sent.email}</Txt>. It works for{' '}
        {LIFETIMES.code / MINUTE} minutes.
      </Txt>
      <CodeField
        aria-label="Six-digit code"
        autoFocus
        value={code}
        onChangeText={typeCode}
        cellCount={LIMITS.codeLength}
        // Left at six, this would cut a code that is pasted with spaces in it.
        maxLength={undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        rootStyle={styles.cells}
        textInputStyle={styles.hiddenInput}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              isFocused && styles.focusedCell,
              form.errors.code !== undefined && styles.wrongCell,
            ]}
          >
            <Txt kind="barTitle">{symbol}</Txt>
          </View>
        )}
      />
      <Problem>{form.errors.code ?? form.problem}</Problem>
      <Button label={canRetry && isComplete ? 'Retry' : 'Verify'} busy={isVerifying} onPress={verify} />
      <View style={[layout.wrap, layout.centered]}>
        <Button
          small
          tone="link"
          label={secondsToResend > 0 ? `Resend in ${secondsToResend} s` : 'Resend code'}
          disabled={secondsToResend > 0}
          onPress={requestCode}
        />
        <Button small tone="link" label="Use another email" onPress={startOver} />
      </View>
    </>
  );
}
