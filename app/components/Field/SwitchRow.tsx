import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/theme';
import { Touch } from '../Touch/Touch';
import { Txt } from '../Txt/Txt';
import { styles } from './SwitchRow.styles';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ label, value, onChange }: Props): ReactElement {
  return (
    <Touch role="switch" aria-checked={value} onPress={() => onChange(!value)} style={layout.row}>
      <Txt kind="label" style={layout.fill}>
        {label}
      </Txt>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}
