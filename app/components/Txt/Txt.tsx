import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { colors, textKinds, type ColorName, type TextKindName } from '@/theme/theme';

interface Props extends ComponentProps<typeof Text> {
  kind?: TextKindName;
  color?: ColorName;
}

export function Txt({ kind = 'body', color = 'text', style, ...rest }: Props): ReactElement {
  const { style: font, maxScale } = textKinds[kind];
  return <Text maxFontSizeMultiplier={maxScale} style={[font, { color: colors[color] }, style]} {...rest} />;
}

/** The title of a section within a page. */
export function Heading(props: Props): ReactElement {
  return <Txt kind="label" role="heading" aria-level={2} {...props} />;
}

/** What went wrong, read out as it appears. */
export function Problem({ children }: { children?: string | null }): ReactElement | null {
  return children ? (
    <Txt kind="small" color="danger" role="alert" aria-live="polite">
      {children}
    </Txt>
  ) : null;
}
