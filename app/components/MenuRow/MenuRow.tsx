import type { ReactElement } from 'react';
import { layout, type ColorName } from '@/theme/theme';
import { Touch } from '../Touch/Touch';
import { Txt } from '../Txt/Txt';

interface Props {
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

export function MenuRow({ label, onPress, color }: Props): ReactElement {
  return (
    <Touch onPress={onPress} style={layout.row}>
      <Txt kind="label" color={color} style={layout.fill}>
        {label}
      </Txt>
    </Touch>
  );
}
