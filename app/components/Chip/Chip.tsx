import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/theme';
import { Touch } from '../Touch/Touch';
import { Txt } from '../Txt/Txt';
import { styles } from './Chip.styles';

interface Props {
  label: string;
  onPress: () => void;
  /** Left out for a chip that acts rather than selects. */
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ label, onPress, selected, role = 'checkbox' }: Props): ReactElement {
  return (
    <Touch role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.face, selected && styles.selected]}>
        <Txt color={selected ? 'ground' : 'text'} numberOfLines={2}>
          {label}
        </Txt>
      </View>
    </Touch>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Chips of which one is chosen. */
export function ChipChoice<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
