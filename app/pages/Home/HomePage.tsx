import { CATEGORIES, TABS, type MarketTab } from '@campus/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/Chip/Chip';
import { FilterButton } from '@/components/FilterSheet/FilterSheet';
import { Icon } from '@/components/Icon/Icon';
import { APP_NAME, Logo } from '@/components/Logo/Logo';
import { Screen } from '@/components/Screen/Screen';
import { Touch } from '@/components/Touch/Touch';
import { Txt } from '@/components/Txt/Txt';
import { UnderlinedTabs } from '@/components/UnderlinedTabs/UnderlinedTabs';
import { useFilters } from '@/hooks/useFilterForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useRuntime';
import { choicesSlice } from '@/storage/slices/choicesSlice';
import { layout } from '@/theme/theme';
import { toggledCategory, toggledPricing } from '@/utils/filtering';
import { capitalized } from '@/utils/wording';
import { Deck } from './Deck';
import { styles } from './HomePage.styles';

function QuickFilters({ tab }: { tab: MarketTab }): ReactElement {
  const [filters, setFilters] = useFilters(tab);
  // The Free chip covers the free category, which gets a chip of its own only while the sheet has it on.
  const categories = CATEGORIES[tab].filter(
    (category) => category !== 'free' || filters.categories.includes(category),
  );
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip
          label="Free"
          selected={filters.free}
          onPress={() => setFilters(toggledPricing(filters, 'free'))}
        />
        {tab !== 'housing' && (
          <Chip
            label="Trade only"
            selected={filters.trade}
            onPress={() => setFilters(toggledPricing(filters, 'trade'))}
          />
        )}
        {categories.map((category) => (
          <Chip
            key={category}
            label={category === 'free' ? 'Free category' : capitalized(category)}
            selected={filters.categories.includes(category)}
            onPress={() => setFilters(toggledCategory(filters, category))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function HomePage(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tab = useAppSelector((state) => state.choices.tab);

  const heading = (
    <View style={layout.row}>
      <View role="heading" aria-level={1} aria-label={APP_NAME} accessible style={layout.row}>
        <Logo size={34} />
        <Txt kind="barTitle" color="accent">
          Campus
        </Txt>
      </View>
      <Touch
        aria-label={`Search ${tab}`}
        onPress={() => navigation.navigate('Search')}
        style={styles.searchTarget}
      >
        <View style={styles.searchBar}>
          <Icon name="search-outline" size={18} color="muted" />
          <Txt kind="barBody" color="muted" numberOfLines={1} style={layout.fill}>
            Search
          </Txt>
        </View>
      </Touch>
    </View>
  );

  return (
    <Screen isTab heading={heading} actions={<FilterButton tab={tab} />}>
      <UnderlinedTabs
        tabs={TABS}
        value={tab}
        onChange={(chosen) => dispatch(choicesSlice.actions.tabChosen(chosen))}
      />
      <QuickFilters key={`filters of ${tab}`} tab={tab} />
      <Deck key={tab} tab={tab} />
    </Screen>
  );
}
