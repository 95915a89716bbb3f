import { CATEGORIES, type Filters, type MarketTab } from '@campus/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFilterForm, useFilters } from '@/hooks/useFilterForm';
import { layout } from '@/theme/theme';
import { activeFilterCount, toggledCategory, toggledPricing } from '@/utils/filtering';
import { counted } from '@/utils/times';
import { capitalized } from '@/utils/wording';
import { CountBadge } from '../Badge/Badge';
import { Button } from '../Button/Button';
import { Chip, ChipChoice } from '../Chip/Chip';
import { Field, TextField } from '../Field/Field';
import { SwitchRow } from '../Field/SwitchRow';
import { Icon } from '../Icon/Icon';
import { Sheet } from '../Sheet/Sheet';
import { Touch } from '../Touch/Touch';
import { styles } from './FilterSheet.styles';

const COLLEGE_LABELS: Record<Filters['college'], string> = { both: 'Both colleges', mine: 'My college' };

function FilterSheet({ tab, onClose }: { tab: MarketTab; onClose: () => void }): ReactElement {
  const { form, count, clear, apply } = useFilterForm(tab);
  const { values } = form;
  const bound = { inputMode: 'decimal', readOnly: values.trade || values.free } as const;

  return (
    <Sheet title={`Filter ${tab}`} onClose={onClose}>
      <View style={styles.bounds}>
        <View style={layout.fill}>
          <TextField label="Min price" placeholder="$0" {...bound} {...form.bind('min')} />
        </View>
        <View style={layout.fill}>
          <TextField label="Max price" placeholder="Any" {...bound} {...form.bind('max')} />
        </View>
      </View>
      <View>
        <SwitchRow
          label="Trade only"
          value={values.trade}
          onChange={() => form.set(toggledPricing(values, 'trade'))}
        />
        <SwitchRow
          label="Free only"
          value={values.free}
          onChange={() => form.set(toggledPricing(values, 'free'))}
        />
      </View>
      <Field label="Categories">
        <View style={layout.wrap}>
          {CATEGORIES[tab].map((category) => (
            <Chip
              key={category}
              label={capitalized(category)}
              selected={values.categories.includes(category)}
              onPress={() => form.set(toggledCategory(values, category))}
            />
          ))}
        </View>
      </Field>
      <Field label="College">
        <ChipChoice
          label="College"
          options={['both', 'mine']}
          labelOf={(choice) => COLLEGE_LABELS[choice]}
          {...form.bind('college')}
        />
      </Field>
      <View style={layout.row}>
        <Button label="Clear" tone="outline" onPress={clear} />
        <Button
          label={count === undefined ? 'Show listings' : `Show ${counted(count, 'listing')}`}
          onPress={() => apply() && onClose()}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}

/** The button that shows how many of a tab's filters are on, and opens their sheet. */
export function FilterButton({ tab }: { tab: MarketTab }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const count = activeFilterCount(useFilters(tab)[0]);
  return (
    <>
      <Touch
        aria-label={count > 0 ? `Filters, ${count} on` : 'Filters'}
        onPress={() => setOpen(true)}
        style={layout.centered}
      >
        <Icon name="options-outline" />
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      </Touch>
      {isOpen && <FilterSheet tab={tab} onClose={() => setOpen(false)} />}
    </>
  );
}
