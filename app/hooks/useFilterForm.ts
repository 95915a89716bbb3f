import { fieldErrorsOf, listingQuery, type Filters, type MarketTab } from '@campus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { listingEndpoints } from '@/storage/cache/listingEndpoints';
import { choicesSlice } from '@/storage/slices/choicesSlice';
import { NO_FILTERS } from '@/utils/filtering';
import { useFields, type Fields } from './useFields';
import { useAppDispatch, useAppSelector } from './useRuntime';
import { useSettled } from './useSettled';

type TypedFilters = Omit<Filters, 'min' | 'max'> & { min: string; max: string };

const typed = (filters: Filters): TypedFilters => ({
  ...filters,
  min: String(filters.min ?? ''),
  max: String(filters.max ?? ''),
});

export function useFilters(tab: MarketTab): [Filters, (filters: Filters) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.choices.filters[tab]),
    (filters) => dispatch(choicesSlice.actions.filtersSet({ tab, filters })),
  ];
}

interface FilterForm {
  form: Fields<TypedFilters>;
  /** How many cards these filters would show, once that is known. */
  count: number | undefined;
  clear: () => void;
  /** Stores the filters, and says whether they were valid. */
  apply: () => boolean;
}

export function useFilterForm(tab: MarketTab): FilterForm {
  const [stored, store] = useFilters(tab);
  const form = useFields(typed(stored));
  const { values } = form;

  const { filters, fields } = useMemo(() => {
    const boundsOff = (values.trade || values.free) && { min: '', max: '' };
    const query = {
      ...values,
      ...boundsOff,
      tab,
      categories: values.categories.join(),
      trade: String(values.trade),
      free: String(values.free),
    };
    const parsed = listingQuery.safeParse(query);
    if (!parsed.success) return { fields: fieldErrorsOf(parsed.error) };
    return { filters: { ...values, min: parsed.data.min, max: parsed.data.max } };
  }, [values, tab]);

  const settled = useSettled(filters);
  const { currentData } = listingEndpoints.useDeckCountQuery(settled ? { tab, ...settled } : skipToken);

  return {
    form,
    count: settled === filters ? currentData?.count : undefined,
    clear: () => form.set(typed(NO_FILTERS)),
    apply() {
      if (!filters) form.refuse({ message: '', fields });
      else if (JSON.stringify(filters) !== JSON.stringify(stored)) store(filters);
      return filters !== undefined;
    },
  };
}
