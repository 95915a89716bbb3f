import dayjs from 'dayjs';
import type { ChangeEvent, ReactElement } from 'react';
import { View } from 'react-native';
import { textKinds } from '@/theme/theme';
import { styles } from './Field.styles';
import type { TimeFieldProps } from './TimeField';

const { fontFamily, fontSize } = textKinds.input.style;
const BARE = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  border: 0,
  background: 'none',
  color: 'inherit',
  fontFamily,
  fontSize,
};

export function TimeInput({ label, mode, value, onChange, error }: TimeFieldProps): ReactElement {
  const isDay = mode === 'day';

  function change({ target }: ChangeEvent<HTMLInputElement>): void {
    // The browser reads a time without an offset as local. A year past 9999 is no date to it.
    onChange(isDay ? target.value : (new Date(target.value).toJSON() ?? ''));
  }

  return (
    <View style={[styles.box, error !== undefined && styles.invalid]}>
      <input
        type={isDay ? 'date' : 'datetime-local'}
        aria-label={label}
        defaultValue={isDay || !value ? value : dayjs(value).format('YYYY-MM-DDTHH:mm')}
        onChange={change}
        style={BARE}
      />
    </View>
  );
}
