import type { ReactElement } from 'react';
import { View } from 'react-native';
import { capitalized } from '@/utils/wording';
import { Touch } from '../Touch/Touch';
import { Txt } from '../Txt/Txt';
import { styles } from './UnderlinedTabs.styles';

interface Props<Tab> {
  tabs: readonly Tab[];
  value: Tab;
  onChange: (tab: Tab) => void;
}

export function UnderlinedTabs<Tab extends string>({ tabs, value, onChange }: Props<Tab>): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <Touch
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.chosen]}
        >
          <Txt kind="barLabel" color={tab === value ? 'text' : 'muted'} numberOfLines={1}>
            {capitalized(tab)}
          </Txt>
        </Touch>
      ))}
    </View>
  );
}
